import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Game } from '@game/types';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { formatCount, formatDateTime, joinWithDots } from '@text/format';
import { formatMazeTitle, formatTimeAndSteps, SOURCE_LABELS } from '@text/labels';

import { ThumbnailCard } from '../board/ThumbnailCard';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

const DELETE_DISTANCE = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  game: Game;
  onOpen(game: Game): void;
  onDelete(game: Game): void;
}

export const HistoryRow = memo(function HistoryRow({ game, onOpen, onDelete }: Props) {
  const isCompleted = game.status === 'completed';
  const title = formatMazeTitle(game.spec);
  const figures = joinWithDots(
    formatTimeAndSteps(game.elapsedMs, game.steps),
    formatCount(game.hintsUsed, 'hint')
  );
  const origin = joinWithDots(formatDateTime(game.startedAt), SOURCE_LABELS[game.source]);

  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      containerStyle={styles.swipeable}
      onSwipeableOpen={() => onDelete(game)}
    >
      <ThumbnailCard
        spec={game.spec}
        moves={game.moves}
        label={[title, isCompleted ? 'Completed' : 'Abandoned', figures, origin].join(', ')}
        accessibilityHint="Opens the replay"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(game)
        }
        onPress={() => onOpen(game)}
      >
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="titleMedium" scaleLimit="row">
              {title}
            </AppText>
            {isCompleted ? (
              <AppIcon name="check-circle" color="success" size={22} />
            ) : (
              <Badge isSmall label="Abandoned" />
            )}
          </View>
          <AppText scaleLimit="row">{figures}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" scaleLimit="row">
            {origin}
          </AppText>
        </View>
      </ThumbnailCard>
    </Swipeable>
  );
});

const renderDeleteBackground = () => <DeleteBackground />;

function DeleteBackground() {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.deleteBackground, { backgroundColor: colors.errorContainer }]}>
      <AppIcon name="trash-can-outline" color="onErrorContainer" />
    </View>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 36,
    borderRadius: RADIUS.card,
  },
});
