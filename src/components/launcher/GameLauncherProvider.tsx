import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type PropsWithChildren, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Game, GameRequest } from '@game/types';
import type { RouteParams } from '@navigation/types';
import { useAppStore } from '@state/hooks';
import type { AppThunk } from '@state/store';
import { openGame, startGame } from '@state/thunks/sessionThunks';
import { formatCount, formatSize, formatTime } from '@text/format';

import { LaunchSpinner } from './LaunchSpinner';
import { type GameLauncher, GameLauncherContext } from './useGameLauncher';
import { ConfirmDialog } from '../common/ConfirmDialog';

const SPINNER_DELAY_MS = 200;

type Navigation = Pick<NativeStackNavigationProp<RouteParams>, 'getState' | 'isFocused' | 'reset'>;
type Props = PropsWithChildren<{ navigation: Navigation }>;

/** Gives one screen the shared way to start a game, with its dialog and its spinner. */
export function GameLauncherProvider({ navigation, children }: Props) {
  const store = useAppStore();
  const isPendingRef = useRef(false);
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  const [confirmation, setConfirmation] = useState<{ activeGame: Game; onConfirm(): void }>();

  const launcher = useMemo<GameLauncher>(() => {
    const isBusy = () => isPendingRef.current || !navigation.isFocused();

    async function openPlayScreen(prepareGame: AppThunk<Promise<Game>>): Promise<void> {
      if (isBusy()) return;
      isPendingRef.current = true;
      setConfirmation(undefined);
      const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
      const game = await store.dispatch(prepareGame);
      clearTimeout(timeoutId);
      setIsSpinnerVisible(false);
      isPendingRef.current = false;

      // Replacing the stack bounds its depth. Home keeps its key, so that it stays mounted.
      const [{ key }] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Home', key },
          { name: 'Play', params: { gameId: game.id } },
        ],
      });
    }

    function launchGame(request: GameRequest): void {
      if (isBusy()) return;
      Keyboard.dismiss();
      const onConfirm = () => void openPlayScreen(startGame(request));
      const activeGame = store.getState().game.active;
      if (activeGame && activeGame.steps > 0) setConfirmation({ activeGame, onConfirm });
      else onConfirm();
    }

    return {
      launchGame,
      restartGame: game => void openPlayScreen(startGame(game)),
      reopenGame: game => void openPlayScreen(openGame(game)),
    };
  }, [navigation, store]);

  return (
    <GameLauncherContext value={launcher}>
      {children}
      {confirmation && (
        <ConfirmDialog
          title="Start a new maze?"
          message={formatAbandonMessage(confirmation.activeGame)}
          cancelLabel="Keep it"
          confirmLabel="Start new"
          onCancel={() => setConfirmation(undefined)}
          onConfirm={confirmation.onConfirm}
        />
      )}
      {isSpinnerVisible && <LaunchSpinner />}
    </GameLauncherContext>
  );
}

function formatAbandonMessage({ spec, elapsedMs, steps }: Game): string {
  const progress = `${formatTime(elapsedMs)}, ${formatCount(steps, 'step')}`;
  return `Your ${formatSize(spec.size)} game (${progress}) will move to History as abandoned.`;
}
