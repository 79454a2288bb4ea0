import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { type Algorithm, ALGORITHMS, type MazeParameters, MIN_SIZE } from '@maze';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { ALGORITHM_LABELS } from '@text/labels';

import { MazeThumbnail } from '../board/MazeThumbnail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

const DESCRIPTIONS: Record<Algorithm, string> = {
  dfs: 'Long and winding',
  prim: 'Short dead ends',
  kruskal: 'Even, many forks',
  division: 'Rooms and halls',
};

const THUMBNAILS = ALGORITHMS.map((algorithm): MazeParameters => ({
  algorithm,
  size: MIN_SIZE,
  seed: 3,
}));

interface Props {
  value: Algorithm;
  /** Puts one tile on each row, for use in a dialog. */
  isList?: boolean;
  onChange(algorithm: Algorithm): void;
}

export function AlgorithmPicker({ value, isList, onChange }: Props) {
  const { colors } = useAppTheme();
  const { isCompact } = useWindowLayout();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View role="radiogroup" aria-label="Algorithm" style={styles.grid}>
      {THUMBNAILS.map(spec => {
        const { algorithm } = spec;
        const isSelected = algorithm === value;
        const Tile = isList ? View : Card;
        return (
          <Tile key={algorithm} style={isList ? styles.listTile : styles.gridTile}>
            <Touchable
              role="radio"
              label={ALGORITHM_LABELS[algorithm]}
              accessibilityHint={DESCRIPTIONS[algorithm]}
              aria-checked={isSelected}
              style={[styles.content, isSelected && selectedStyle]}
              onPress={() => onChange(algorithm)}
            >
              <MazeThumbnail spec={spec} width={isCompact ? 36 : 44} />
              <View style={styles.text}>
                <AppText
                  variant="titleMedium"
                  color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
                  scaleLimit="fixed"
                >
                  {ALGORITHM_LABELS[algorithm]}
                </AppText>
                <AppText
                  variant="bodySmall"
                  color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                  scaleLimit="dense"
                >
                  {DESCRIPTIONS[algorithm]}
                </AppText>
              </View>
            </Touchable>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  gridTile: { flexGrow: 1, flexBasis: '45%' },
  listTile: { width: '100%' },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
