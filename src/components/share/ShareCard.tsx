import { StyleSheet, View } from 'react-native';

import { formatMazeLink } from '@game/mazeLink';
import type { BestRecord } from '@game/types';
import { useWindowLayout } from '@hooks/useWindowLayout';
import type { MazeSpec } from '@maze';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { formatMazeTitle, formatTimeAndSteps } from '@text/labels';

import { QrCode } from './QrCode';
import { MazeThumbnail } from '../board/MazeThumbnail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function ShareCard({ spec, best }: { spec: MazeSpec; best: BestRecord | null }) {
  const { colors } = useAppTheme();
  const { contentWidth, gap } = useWindowLayout();
  const imageWidth = Math.floor((contentWidth - 2 * SPACING.lg - SPACING.md) / 2);

  return (
    <Card style={[styles.card, { gap }]}>
      <View style={styles.images}>
        <View accessible role="img" aria-label="Preview of the maze">
          <MazeThumbnail spec={spec} width={imageWidth} />
        </View>
        <QrCode link={formatMazeLink(spec.code, best?.bestMs)} width={imageWidth} />
      </View>
      <View>
        <AppText variant="titleMedium" isCentered>
          {formatMazeTitle(spec)}
        </AppText>
        {best && (
          <AppText color="onSurfaceVariant" isCentered>
            Your best: {formatTimeAndSteps(best.bestMs, best.bestSteps)}
          </AppText>
        )}
      </View>
      <View style={[styles.code, { backgroundColor: colors.primaryContainer }]}>
        <AppText
          selectable
          variant="titleLarge"
          color="onPrimaryContainer"
          isMonospace
          isCentered
          scaleLimit="fixed"
        >
          {spec.code}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  images: { flexDirection: 'row', justifyContent: 'space-between' },
  code: {
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
