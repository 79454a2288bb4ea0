import type { PlaybackController } from '@hooks/usePlayback';
import { useWindowLayout } from '@hooks/useWindowLayout';

import { RoundButton } from '../common/RoundButton';

export function PlayPauseButton({ controller }: { controller: PlaybackController }) {
  const { isCompact } = useWindowLayout();
  return (
    <RoundButton
      label={controller.isPlaying ? 'Pause' : 'Play'}
      icon={controller.isPlaying ? 'pause' : 'play'}
      kind="filled"
      diameter={isCompact ? 48 : 58}
      onPress={controller.togglePlaying}
    />
  );
}
