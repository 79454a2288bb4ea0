import type { Game } from '@game/types';
import { formatTimeAndSteps } from '@text/labels';

import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { ModalCard } from '../common/ModalCard';
import { PillButton } from '../common/PillButton';

interface Props {
  game: Game;
  onResume(): void;
  onRestart(): void;
  onShare(): void;
  onQuit(): void;
}

export function PauseMenu({ game, onResume, onRestart, onShare, onQuit }: Props) {
  return (
    <ModalCard onDismiss={onResume}>
      <Heading isCentered>Paused</Heading>
      <AppText color="onSurfaceVariant" isCentered scaleLimit="dense">
        {formatTimeAndSteps(game.elapsedMs, game.steps)}
      </AppText>
      <PillButton label="Resume" icon="play" onPress={onResume} />
      <PillButton label="Restart" icon="restart" kind="outlined" onPress={onRestart} />
      <PillButton label="Share" icon="share-variant" kind="outlined" onPress={onShare} />
      <PillButton label="Quit" icon="exit-to-app" kind="outlined" onPress={onQuit} />
      <AppText color="onSurfaceVariant" isCentered scaleLimit="dense">
        Quit keeps this game on Home.
      </AppText>
    </ModalCard>
  );
}
