import type { Transport } from '@hooks/usePlayback';
import { useWindowLayout } from '@hooks/useWindowLayout';

import { RoundButton } from '../common/RoundButton';

export function PlayPauseButton({ transport }: { transport: Transport }) {
  const { isCompact } = useWindowLayout();
  return (
    <RoundButton
      label={transport.isPlaying ? 'Pause' : 'Play'}
      icon={transport.isPlaying ? 'pause' : 'play'}
      kind="filled"
      diameter={isCompact ? 48 : 58}
      onPress={transport.togglePlaying}
    />
  );
}
