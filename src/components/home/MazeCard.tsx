import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import type { MazeSpec } from '@maze';
import { SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { ThumbnailCard } from '../board/ThumbnailCard';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';

interface Props {
  spec: MazeSpec;
  moves?: string;
  category: string;
  title: string;
  detail: string;
  isSolved?: boolean;
  /** Takes the place of the play symbol. */
  badge?: BadgeProps;
  onPress(): void;
}

/** A card on Home that opens a game. */
export function MazeCard(props: Props) {
  const { spec, moves, category, title, detail, isSolved, badge, onPress } = props;
  const { colors } = useAppTheme();
  const { isCompact } = useWindowLayout();
  const label = [category, title, detail, badge?.label].filter(Boolean).join(', ');

  return (
    <ThumbnailCard spec={spec} moves={moves} label={label} onPress={onPress}>
      <View style={styles.body}>
        <View style={styles.text}>
          <View style={styles.categoryRow}>
            <AppText variant="labelSmall" color="primary" scaleLimit="dense">
              {category}
            </AppText>
            {badge && isCompact && <Badge {...badge} isSmall />}
          </View>
          <AppText variant="titleMedium" scaleLimit="row">
            {title}
          </AppText>
          <View style={styles.detailRow}>
            {isSolved && <AppIcon name="check-circle" color="success" size={16} />}
            <AppText color="onSurfaceVariant" scaleLimit="row" style={styles.detail}>
              {detail}
            </AppText>
          </View>
        </View>
        {badge && !isCompact && <Badge {...badge} />}
      </View>
      {!badge && (
        <View style={[styles.playSymbol, { backgroundColor: colors.primaryContainer }]}>
          <AppIcon name="play" color="onPrimaryContainer" />
        </View>
      )}
    </ThumbnailCard>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  text: { flexGrow: 1, maxWidth: '100%' },
  detail: { flexShrink: 1 },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  categoryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  playSymbol: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 23,
  },
});
