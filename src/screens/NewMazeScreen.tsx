import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MazePreview } from '@components/board/MazePreview';
import { AppBar } from '@components/common/AppBar';
import { AppText } from '@components/common/AppText';
import { Badge } from '@components/common/Badge';
import { ButtonPair } from '@components/common/ButtonPair';
import { Card } from '@components/common/Card';
import { RoundButton } from '@components/common/RoundButton';
import { Screen } from '@components/common/Screen';
import { ScrollContent } from '@components/common/ScrollContent';
import { Section } from '@components/common/Section';
import { TextButton } from '@components/common/TextButton';
import { TextField } from '@components/common/TextField';
import { useGameLauncher } from '@components/launcher/useGameLauncher';
import { AlgorithmPicker } from '@components/newMaze/AlgorithmPicker';
import { SizeStepper } from '@components/newMaze/SizeStepper';
import { useMaze } from '@hooks/useMaze';
import { useServices } from '@hooks/useServices';
import { useWindowLayout } from '@hooks/useWindowLayout';
import { createMazeSpec, getOptimalLength, MAX_SEED, parseSeed } from '@maze';
import type { ScreenProps } from '@navigation/types';
import { useAppSelector } from '@state/hooks';
import { selectSettings } from '@state/selectors';
import { SPACING } from '@styles/spacing';
import { formatCount } from '@text/format';

const PREVIEW_HEIGHT_RATIO = 0.255;

export function NewMazeScreen({ navigation }: ScreenProps<'NewMaze'>) {
  const { random } = useServices();
  const { launchGame } = useGameLauncher();
  const { getSquareWidth } = useWindowLayout();
  const { defaultSize, defaultAlgorithm } = useAppSelector(selectSettings);
  const [size, setSize] = useState(defaultSize);
  const [algorithm, setAlgorithm] = useState(defaultAlgorithm);
  const [seedText, setSeedText] = useState('');
  const [isSeedFocused, setIsSeedFocused] = useState(false);
  // Starting a game removes this screen from the stack, so the next game draws a new seed.
  const [randomSeed] = useState(() => random.createSeed());

  const seedResult = parseSeed(seedText);
  const isInvalid = !seedResult.ok;
  const spec = createMazeSpec({
    size,
    algorithm,
    seed: (seedResult.ok ? seedResult.seed : null) ?? randomSeed,
  });
  const maze = useMaze(spec);
  const optimalLength = useMemo(() => getOptimalLength(maze), [maze]);

  return (
    <Screen
      appBar={<AppBar title="New Maze" />}
      footer={
        <ButtonPair
          secondary={{
            label: 'Visualise',
            icon: 'eye-outline',
            isDisabled: isInvalid,
            onPress: () => navigation.navigate('Visualise', { spec, source: 'generated' }),
          }}
          primary={{
            label: 'Play',
            icon: 'play',
            isDisabled: isInvalid,
            onPress: () => launchGame({ spec, source: 'generated' }),
          }}
        />
      }
    >
      <ScrollContent isPinnedToEnd={isSeedFocused}>
        <View aria-hidden={isInvalid} style={isInvalid && styles.inactive}>
          <MazePreview
            maze={maze}
            width={getSquareWidth(PREVIEW_HEIGHT_RATIO)}
            label="Preview of the maze"
          />
          <View style={styles.previewFooter}>
            <Badge
              icon="map-marker-path"
              label={`Shortest path ${formatCount(optimalLength, 'step')}`}
            />
            <TextButton
              label="Watch it being built"
              icon="play-circle-outline"
              onPress={() => navigation.navigate('Generation', { spec })}
            />
          </View>
        </View>
        <Card style={styles.sizeCard}>
          <AppText variant="labelSmall" color="primary" scaleLimit="dense">
            Size
          </AppText>
          <SizeStepper size={size} onChange={setSize} />
        </Card>
        <Section title="Algorithm">
          <AlgorithmPicker value={algorithm} onChange={setAlgorithm} />
        </Section>
        <TextField
          label="Seed"
          placeholder="Seed (blank for random)"
          inputMode="numeric"
          value={seedText}
          error={isInvalid ? `Use a whole number from 0 to ${MAX_SEED}` : undefined}
          action={
            <RoundButton
              label="Random seed"
              icon="dice-5-outline"
              onPress={() => setSeedText(String(random.createSeed()))}
            />
          }
          onChangeText={setSeedText}
          onFocusChange={setIsSeedFocused}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inactive: { opacity: 0.3, pointerEvents: 'none' },
  previewFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.sm,
    marginBottom: -SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  sizeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
});
