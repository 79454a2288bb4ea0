import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { BoardLayout } from '@components/board/BoardLayout';
import { CELEBRATION_DURATION_MS } from '@components/board/layers/CelebrationLayer';
import { PlayBoard } from '@components/board/PlayBoard';
import { Screen } from '@components/common/Screen';
import { useGameLauncher } from '@components/launcher/useGameLauncher';
import { ArrowPad, getArrowPadHeight } from '@components/play/ArrowPad';
import { HintButton } from '@components/play/HintButton';
import { PauseMenu } from '@components/play/PauseMenu';
import { PlayAppBar } from '@components/play/PlayAppBar';
import { PlayStats } from '@components/play/PlayStats';
import { getSwipeTipHeight, SwipeTip } from '@components/play/SwipeTip';
import { useAutoPause } from '@hooks/play/useAutoPause';
import { useHint } from '@hooks/play/useHint';
import { useMoveController } from '@hooks/play/useMoveController';
import { useSwipeGesture } from '@hooks/play/useSwipeGesture';
import { useIsScreenReaderEnabled } from '@hooks/useScreenReader';
import { useTimeout } from '@hooks/useTimeout';
import { useWindowLayout } from '@hooks/useWindowLayout';
import type { ScreenProps } from '@navigation/types';
import { useAppDispatch, useAppSelector } from '@state/hooks';
import { selectGameById } from '@state/selectors';
import { pauseGame, resumeGame } from '@state/thunks/sessionThunks';

/** Each game opens as a new route, so `gameId` is constant for one instance of this screen. */
export function PlayScreen({ navigation, route }: ScreenProps<'Play'>) {
  const { gameId } = route.params;
  const dispatch = useAppDispatch();
  const game = useAppSelector(state => selectGameById(state, gameId));
  if (!game) throw new Error(`no active or finished game has id ${gameId}`);

  const isPaused = useAppSelector(state => state.game.isPaused) && game.status === 'active';
  const isPlaying = game.status === 'active' && !isPaused;
  const previousBest = useAppSelector(state => state.game.previousBest);
  const isArrowSettingOn = useAppSelector(state => state.settings.arrowButtons);
  const hasArrowPad = useIsScreenReaderEnabled() || isArrowSettingOn;
  const { isCompact } = useWindowLayout();
  const { restartGame } = useGameLauncher();
  const { hint, showHint } = useHint();
  const { controller, collisionOffset } = useMoveController(isPlaying);
  const swipeGesture = useSwipeGesture(controller);

  const pause = useCallback(() => dispatch(pauseGame(gameId)), [dispatch, gameId]);
  useAutoPause(pause);

  // `replace` acts on the top route, so it waits while a link covers this screen.
  const isFocused = useIsFocused();
  useTimeout(
    () => navigation.replace('Result', { game, previousBest }),
    game.status === 'completed' && isFocused ? CELEBRATION_DURATION_MS : null
  );

  return (
    <Screen
      appBar={<PlayAppBar spec={game.spec} targetTimeMs={game.targetTimeMs} onPause={pause} />}
    >
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.swipeArea}>
          <BoardLayout
            header={<PlayStats game={game} />}
            board={
              <PlayBoard
                game={game}
                hint={hint}
                collisionOffset={collisionOffset}
                isHidden={isPaused}
              />
            }
            details={hasArrowPad ? <ArrowPad controller={controller} /> : <SwipeTip />}
            minDetailsHeight={
              hasArrowPad ? getArrowPadHeight(isCompact) : getSwipeTipHeight(isCompact)
            }
            controls={
              <HintButton kind={hasArrowPad ? 'outlined' : 'tonal'} onRequestHint={showHint} />
            }
          />
        </View>
      </GestureDetector>
      {isPaused && (
        <PauseMenu
          game={game}
          onResume={() => dispatch(resumeGame())}
          onRestart={() => restartGame(game)}
          onShare={() => navigation.navigate('Share', { spec: game.spec })}
          onQuit={() => navigation.popTo('Home')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ swipeArea: { flex: 1 } });
