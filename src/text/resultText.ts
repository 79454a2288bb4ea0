import type { RecordOutcome } from '@game/bestRecords';
import type { ChallengeOutcome } from '@game/challenge';
import { formatMazeLink } from '@game/mazeLink';
import type { BestRecord } from '@game/types';

import { formatCount, formatDifference, formatTime, joinWithDots } from './format';
import { formatTimeAndSteps } from './labels';

export function formatRecordOutcome(outcome: RecordOutcome): string {
  switch (outcome.kind) {
    case 'firstRecord':
      return 'First record for this maze';
    case 'newBest':
      return joinWithDots(
        'New best',
        outcome.savedMs > 0
          ? `${formatDifference(outcome.savedMs)} faster`
          : `${formatCount(outcome.savedSteps, 'step')} fewer`
      );
    case 'notBeaten':
      return `Best so far ${formatTimeAndSteps(outcome.best.bestMs, outcome.best.bestSteps)}`;
    case 'hintsUsed':
      return joinWithDots('Hints used', 'no record');
  }
}

export function formatChallengeOutcome({ kind, differenceMs }: ChallengeOutcome): string {
  switch (kind) {
    case 'won':
      return `You won by ${formatDifference(differenceMs)}`;
    case 'lost':
      return `Your friend won by ${formatDifference(differenceMs)}`;
    case 'tie':
      return "It's a tie with your friend";
    case 'hintsUsed':
      return 'Your friend won, as you used hints';
  }
}

/** One line, since a text field drops line breaks. The link is last, so no punctuation joins it. */
export function formatChallengeMessage({ code, bestMs }: BestRecord): string {
  const link = formatMazeLink(code, bestMs);
  return `I solved this Mazeline maze in ${formatTime(bestMs)}. Can you beat that? Code: ${code} Link: ${link}`;
}
