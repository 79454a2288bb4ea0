import { Circle } from '@shopify/react-native-skia';
import { memo, useEffect } from 'react';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { HINT_FADE_MS, HINT_VISIBLE_MS } from '@hooks/play/useHint';
import { getPosition } from '@maze';
import type { BoardColors } from '@styles/themes';

import { getHintRadius } from '../hintRadius';

interface Props {
  mazeSize: number;
  cells: number[];
  colors: BoardColors;
}

/** Shrinking dots that fade out three seconds after mounting. */
export const HintLayer = memo(function HintLayer({ mazeSize, cells, colors }: Props) {
  const opacity = useSharedValue(1);

  useEffect(() => {
    // Under Reduce Motion the delay would be skipped by default, and the hint never seen.
    const fadeOut = withTiming(0, { duration: HINT_FADE_MS });
    opacity.set(withDelay(HINT_VISIBLE_MS, fadeOut, ReduceMotion.Never));
  }, [opacity]);

  return cells.map((cell, index) => {
    const { r, c } = getPosition(mazeSize, cell);
    return (
      <Circle
        key={cell}
        cx={c}
        cy={r}
        r={getHintRadius(index)}
        color={colors.hint}
        opacity={opacity}
      />
    );
  });
});
