import { StyleSheet, View } from 'react-native';

import { getRecordOutcome, type RecordOutcome } from '@game/bestRecords';
import { getChallengeOutcome } from '@game/challenge';
import type { BestRecord, Game } from '@game/types';
import { useAnnouncement } from '@hooks/useScreenReader';
import { SPACING } from '@styles/spacing';
import { formatCount, formatTime, joinWithDots } from '@text/format';
import { formatMazeTitle } from '@text/labels';
import { formatChallengeOutcome, formatRecordOutcome } from '@text/resultText';

import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';

const RECORD_BADGES: Record<RecordOutcome['kind'], Omit<BadgeProps, 'label'>> = {
  firstRecord: { tone: 'accent', icon: 'star' },
  newBest: { tone: 'accent', icon: 'trophy' },
  notBeaten: { tone: 'neutral', icon: 'timer-outline' },
  hintsUsed: { tone: 'neutral', icon: 'lightbulb-on-outline' },
};

interface Props {
  game: Game;
  previousBest: BestRecord | null;
}

export function ResultHeadline({ game, previousBest }: Props) {
  const time = formatTime(game.elapsedMs);
  const record = getRecordOutcome(game, previousBest);
  const challenge = getChallengeOutcome(game);
  const badges: BadgeProps[] = [
    { ...RECORD_BADGES[record.kind], label: formatRecordOutcome(record) },
  ];
  if (challenge) {
    const tone = challenge.kind === 'won' ? 'success' : 'neutral';
    badges.unshift({ tone, icon: 'flag-checkered', label: formatChallengeOutcome(challenge) });
  }

  const summary = `Maze solved in ${time} with ${formatCount(game.steps, 'step')}`;
  useAnnouncement([summary, ...badges.map(badge => badge.label)].join('. '));

  return (
    <View style={styles.headline}>
      <AppText
        role="heading"
        variant="labelSmall"
        color="onSurfaceVariant"
        isCentered
        scaleLimit="dense"
      >
        {joinWithDots('Maze solved', formatMazeTitle(game.spec))}
      </AppText>
      <AppText
        variant="displayLarge"
        color="primary"
        aria-label={`Time ${time}`}
        scaleLimit="dense"
      >
        {time}
      </AppText>
      <View style={styles.badges}>
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: '100%',
  },
});
