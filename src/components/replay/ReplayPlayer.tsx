import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@game/types';
import { type PlaybackController, usePlayback } from '@hooks/usePlayback';
import type { Maze } from '@maze';
import { SPACING } from '@styles/spacing';
import { formatCount, formatDateTime, formatTime, joinWithDots } from '@text/format';
import { formatMazeTitle } from '@text/labels';

import { BoardLayout } from '../board/BoardLayout';
import { ReplayBoard } from '../board/ReplayBoard';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SegmentedControl } from '../common/SegmentedControl';
import { PlayPauseButton } from '../playback/PlayPauseButton';
import { Scrubber } from '../playback/Scrubber';

const MOVES_PER_SECOND = 6;
const SPEED_OPTIONS = [1, 2, 4].map(factor => ({
  value: factor * MOVES_PER_SECOND,
  label: `${factor}×`,
}));

interface Props {
  game: Game;
  maze: Maze;
  /** The player's cell index before the first move and after each move. */
  cells: number[];
  footer: ReactNode;
}

export function ReplayPlayer({ game, maze, cells, footer }: Props) {
  const playback = usePlayback(game.steps, MOVES_PER_SECOND);

  return (
    <BoardLayout
      header={<ReplayHeader game={game} />}
      board={<ReplayBoard maze={maze} cells={cells} frame={playback.frame} />}
      minDetailsHeight={120}
      details={
        <View style={styles.details}>
          <AppText color="onSurfaceVariant" isCentered scaleLimit="dense">
            Move {playback.frameIndex} of {game.steps}
          </AppText>
          <Scrubber playback={playback} />
          <ReplayButtons controller={playback.controller} />
        </View>
      }
      controls={footer}
    />
  );
}

const ReplayButtons = memo(function ReplayButtons({
  controller,
}: {
  controller: PlaybackController;
}) {
  return (
    <View style={styles.row}>
      <PlayPauseButton controller={controller} />
      <View style={styles.fill}>
        <SegmentedControl
          label="Speed"
          options={SPEED_OPTIONS}
          value={controller.framesPerSecond}
          onChange={controller.changeSpeed}
        />
      </View>
    </View>
  );
});

const ReplayHeader = memo(function ReplayHeader({ game }: { game: Game }) {
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText variant="titleMedium" scaleLimit="dense">
          {formatMazeTitle(game.spec)}
        </AppText>
        {game.status === 'completed' ? (
          <Badge tone="success" icon="check" label="Completed" />
        ) : (
          <Badge label="Abandoned" />
        )}
      </View>
      <AppText color="onSurfaceVariant" scaleLimit="dense">
        {joinWithDots(
          formatDateTime(game.startedAt),
          formatTime(game.elapsedMs),
          formatCount(game.hintsUsed, 'hint')
        )}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  details: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fill: { flex: 1 },
});
