import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAMES_PER_SECOND } from '@hooks/useAlgorithmPlayback';
import type { Playback, PlaybackController } from '@hooks/usePlayback';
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
  /** What the info button explains. */
  info: AlgorithmInfo | AlgorithmInfo[];
}

/** The controls of Visualise, Solver Race and the generation screen. */
export function PlaybackControls({ playback, info }: Props) {
  const { isCompact } = useWindowLayout();
  const { frameIndex, frameCount, controller } = playback;
  return (
    <View style={{ gap: isCompact ? SPACING.xs : SPACING.sm }}>
      <Scrubber playback={playback} />
      <PlaybackButtons
        controller={controller}
        info={info}
        isAtStart={frameIndex === 0}
        isAtEnd={frameIndex === frameCount}
      />
    </View>
  );
}

interface PlaybackButtonsProps extends Pick<Props, 'info'> {
  controller: PlaybackController;
  isAtStart: boolean;
  isAtEnd: boolean;
}

const PlaybackButtons = memo(function PlaybackButtons(props: PlaybackButtonsProps) {
  const { controller, info, isAtStart, isAtEnd } = props;
  const { isCompact } = useWindowLayout();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const buttonProps = { kind: 'outlined', diameter: isCompact ? 44 : 48 } as const;

  function openInfo(): void {
    controller.pausePlayback();
    setIsInfoOpen(true);
  }

  return (
    <>
      <View style={styles.buttons}>
        <RoundButton
          {...buttonProps}
          label="Reset"
          icon="restart"
          onPress={() => controller.seekTo(0)}
        />
        <RoundButton
          {...buttonProps}
          label="Step back"
          icon="skip-previous"
          isDisabled={isAtStart}
          onPress={() => controller.seekBy(-1)}
        />
        <PlayPauseButton controller={controller} />
        <RoundButton
          {...buttonProps}
          label="Step"
          icon="skip-next"
          isDisabled={isAtEnd}
          onPress={() => controller.seekBy(1)}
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
        value={controller.framesPerSecond}
        onChange={controller.changeSpeed}
      />
      {isInfoOpen && <AlgorithmInfoSheet info={info} onClose={() => setIsInfoOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
