import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import type { MazeSpec } from '@maze';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { MazeThumbnail } from '../board/MazeThumbnail';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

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
    <Card>
      <Touchable
        label={label}
        style={[styles.content, isCompact && styles.compactContent]}
        onPress={onPress}
      >
        <MazeThumbnail spec={spec} moves={moves} width={isCompact ? 58 : 72} />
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
            <AppText color="onSurfaceVariant" scaleLimit="row" style={styles.text}>
              {detail}
            </AppText>
          </View>
        </View>
        {badge && !isCompact && <Badge {...badge} />}
        {!badge && (
          <View style={[styles.playSymbol, { backgroundColor: colors.primaryContainer }]}>
            <AppIcon name="play" color="onPrimaryContainer" />
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  compactContent: { paddingVertical: SPACING.sm, paddingLeft: SPACING.sm },
  text: { flex: 1 },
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
