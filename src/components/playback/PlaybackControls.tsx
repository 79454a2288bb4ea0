import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAMES_PER_SECOND } from '@hooks/useAlgorithmPlayback';
import type { Playback } from '@hooks/usePlayback';
import { useWindowLayout } from '@hooks/useWindowLayout';
import { SPEEDS } from '@storage/settingsStorage';
import { SPACING } from '@styles/spacing';
import type { AlgorithmInfo } from '@text/algorithmInfo';
import { SPEED_LABELS } from '@text/labels';

import { AlgorithmInfoSheet } from './AlgorithmInfoSheet';
import { PlayPauseButton } from './PlayPauseButton';
import { Scrubber } from './Scrubber';
import { RoundButton } from '../common/RoundButton';
import { SegmentedControl } from '../common/SegmentedControl';

const SPEED_OPTIONS = SPEEDS.map(speed => ({
  value: FRAMES_PER_SECOND[speed],
  label: SPEED_LABELS[speed],
}));

interface Props {
  playback: Playback;
  /** The algorithms that the info button explains. */
  algorithms: AlgorithmInfo[];
}

/** The controls of Visualise, Solver Race and the generation screen. */
export function PlaybackControls({ playback, algorithms }: Props) {
  const { isCompact } = useWindowLayout();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { frameIndex, frameCount, seekTo, seekBy } = playback;
  const buttonProps = { kind: 'outlined', diameter: isCompact ? 44 : 48 } as const;

  function openInfo(): void {
    seekBy(0);
    setIsInfoOpen(true);
  }

  return (
    <View style={{ gap: isCompact ? SPACING.xs : SPACING.sm }}>
      <Scrubber playback={playback} />
      <View style={styles.buttons}>
        <RoundButton {...buttonProps} label="Reset" icon="restart" onPress={() => seekTo(0)} />
        <RoundButton
          {...buttonProps}
          label="Step back"
          icon="skip-previous"
          isDisabled={frameIndex === 0}
          onPress={() => seekBy(-1)}
        />
        <PlayPauseButton playback={playback} />
        <RoundButton
          {...buttonProps}
          label="Step"
          icon="skip-next"
          isDisabled={frameIndex === frameCount}
          onPress={() => seekBy(1)}
        />
        <RoundButton
          {...buttonProps}
          label="How it works"
          icon="information-outline"
          onPress={openInfo}
        />
      </View>
      <SegmentedControl
        label="Speed"
        options={SPEED_OPTIONS}
        value={playback.framesPerSecond}
        onChange={playback.changeSpeed}
      />
      {isInfoOpen && (
        <AlgorithmInfoSheet algorithms={algorithms} onClose={() => setIsInfoOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
