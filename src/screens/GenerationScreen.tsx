import { useMemo } from 'react';

import { BoardLayout, ScrollingDetails } from '@components/board/BoardLayout';
import { GenerationBoard } from '@components/board/GenerationBoard';
import { AppBar, AppBarAction } from '@components/common/AppBar';
import { ButtonPair } from '@components/common/ButtonPair';
import { Screen } from '@components/common/Screen';
import { useGameLauncher } from '@components/launcher/useGameLauncher';
import { CaptionCard } from '@components/playback/CaptionCard';
import { PlaybackControls } from '@components/playback/PlaybackControls';
import { useAlgorithmPlayback } from '@hooks/useAlgorithmPlayback';
import { useWindowLayout } from '@hooks/useWindowLayout';
import { recordGeneration } from '@maze';
import type { ScreenProps } from '@navigation/types';
import { GENERATOR_INFO } from '@text/algorithmInfo';
import { getGenerationCaption } from '@text/generationCaptions';
import { ALGORITHM_LABELS } from '@text/labels';

export function GenerationScreen({ navigation, route }: ScreenProps<'Generation'>) {
  const { spec } = route.params;
  const { algorithm } = spec;
  const { launchGame } = useGameLauncher();
  const { isCompact } = useWindowLayout();
  const generation = useMemo(() => recordGeneration(spec), [spec]);
  const playback = useAlgorithmPlayback(generation.steps.length);

  const openVisualise = () => navigation.navigate('Visualise', { spec, source: 'generated' });
  const openPlay = () => launchGame({ spec, source: 'generated' });
  const buttons = playback.frameIndex === playback.frameCount && (
    <ButtonPair
      secondary={{ label: 'Visualise', icon: 'eye-outline', isSmall: true, onPress: openVisualise }}
      primary={{ label: 'Play maze', icon: 'play', isSmall: true, onPress: openPlay }}
    />
  );

  return (
    <Screen
      appBar={
        <AppBar title={`Building with ${ALGORITHM_LABELS[algorithm]}`}>
          <AppBarAction label="Visualise this maze" icon="eye-outline" onPress={openVisualise} />
          <AppBarAction label="Play this maze" icon="gamepad-variant-outline" onPress={openPlay} />
        </AppBar>
      }
    >
      <BoardLayout
        board={
          <GenerationBoard algorithm={algorithm} generation={generation} frame={playback.frame} />
        }
        minDetailsHeight={isCompact ? 108 : 140}
        details={
          <ScrollingDetails>
            <CaptionCard {...getGenerationCaption(algorithm, generation, playback.frameIndex)} />
            {buttons}
          </ScrollingDetails>
        }
        controls={<PlaybackControls playback={playback} info={GENERATOR_INFO[algorithm]} />}
      />
    </Screen>
  );
}
