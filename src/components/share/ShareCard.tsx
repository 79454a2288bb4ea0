import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatMazeLink } from '@game/mazeLink';
import type { BestRecord } from '@game/types';
import { useWindowLayout } from '@hooks/useWindowLayout';
import type { MazeSpec } from '@maze';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { formatMazeTitle, formatTimeAndSteps } from '@text/labels';

import { MazeThumbnail } from '../board/MazeThumbnail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** Scanners need dark modules on a light ground with a margin, in either theme. */
const QR_COLORS = { color: '#0F172A', backgroundColor: '#FFFFFF' };
const QR_MARGIN_RATIO = 0.09;

export function ShareCard({ spec, best }: { spec: MazeSpec; best: BestRecord | null }) {
  const { colors } = useAppTheme();
  const { contentWidth, gap } = useWindowLayout();
  const imageWidth = Math.floor((contentWidth - 2 * SPACING.lg - SPACING.md) / 2);
  const qrMargin = Math.round(imageWidth * QR_MARGIN_RATIO);

  return (
    <Card style={[styles.card, { gap }]}>
      <View style={styles.images}>
        <View accessible role="img" aria-label="Preview of the maze">
          <MazeThumbnail spec={spec} width={imageWidth} />
        </View>
        <View
          accessible
          role="img"
          aria-label="QR code of the link to this maze"
          style={[styles.qrCode, { padding: qrMargin, backgroundColor: QR_COLORS.backgroundColor }]}
        >
          <QRCode
            value={formatMazeLink(spec.code, best?.bestMs)}
            size={imageWidth - 2 * qrMargin}
            {...QR_COLORS}
          />
        </View>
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
  qrCode: { borderRadius: SPACING.sm },
  code: {
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
