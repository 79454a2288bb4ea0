import { memo } from 'react';

import type { MazeSpec } from '@maze';
import { formatMazeTitle } from '@text/labels';

import { AppBar, AppBarAction } from '../common/AppBar';
import { TargetTimeBadge } from '../common/TargetTimeBadge';

interface Props {
  spec: MazeSpec;
  targetTimeMs: number | undefined;
  onPause(): void;
}

export const PlayAppBar = memo(function PlayAppBar({ spec, targetTimeMs, onPause }: Props) {
  return (
    <AppBar
      title={formatMazeTitle(spec)}
      badge={<TargetTimeBadge targetTimeMs={targetTimeMs} />}
      hasBackButton={false}
    >
      <AppBarAction label="Pause" icon="pause" onPress={onPause} />
    </AppBar>
  );
});
