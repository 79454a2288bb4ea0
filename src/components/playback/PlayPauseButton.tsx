import type { Playback } from '@hooks/usePlayback';
import { useWindowLayout } from '@hooks/useWindowLayout';

import { RoundButton } from '../common/RoundButton';

export function PlayPauseButton({
  playback: { isPlaying, togglePlaying },
}: {
  playback: Playback;
}) {
  const { isCompact } = useWindowLayout();
  return (
    <RoundButton
      label={isPlaying ? 'Pause' : 'Play'}
      icon={isPlaying ? 'pause' : 'play'}
      kind="filled"
      diameter={isCompact ? 48 : 58}
      onPress={togglePlaying}
    />
  );
}
