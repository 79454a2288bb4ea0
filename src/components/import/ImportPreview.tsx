import { StyleSheet, View } from 'react-native';

import { useMaze } from '@hooks/useMaze';
import { useAnnouncement } from '@hooks/useScreenReader';
import type { MazeSpec } from '@maze';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { formatMazeTitle } from '@text/labels';

import { MazePreview } from '../board/MazePreview';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { TargetTimeBadge } from '../common/TargetTimeBadge';

interface Props {
  spec: MazeSpec;
  targetTimeMs: number | undefined;
  width: number;
}

export function ImportPreview({ spec, targetTimeMs, width }: Props) {
  const maze = useMaze(spec);
  const title = formatMazeTitle(spec);
  useAnnouncement(`Maze found: ${title}`);

  // The badges come first, so that they stay visible above the keyboard.
  return (
    <>
      <View style={styles.badges}>
        <Badge tone="success" icon="check" label={title} />
        <TargetTimeBadge targetTimeMs={targetTimeMs} />
      </View>
      <MazePreview maze={maze} width={width} label="Preview of the maze" />
    </>
  );
}

export function EmptyImportPreview({ width }: { width: number }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.empty, { width, minHeight: width, borderColor: colors.outlineVariant }]}>
      <AppIcon name="grid-large" color="outline" size={40} />
      <AppText color="onSurfaceVariant" isCentered>
        The maze will appear here
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  empty: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    padding: SPACING.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
