import { Circle } from '@shopify/react-native-skia';
import { memo } from 'react';
import { type DerivedValue, Easing, useDerivedValue, withTiming } from 'react-native-reanimated';

import type { CollisionOffset } from '@hooks/play/useMoveController';
import { BOARD_METRICS as METRICS } from '@styles/board';
import type { BoardColors } from '@styles/themes';

const SLIDE_CONFIG = { duration: 90, easing: Easing.out(Easing.quad) };

interface Props {
  mazeSize: number;
  cellIndex: DerivedValue<number>;
  collisionOffset?: CollisionOffset;
  colors: BoardColors;
}

/** The character, which slides to `cellIndex` whenever that changes. */
export const PlayerLayer = memo(function PlayerLayer(props: Props) {
  const { mazeSize, cellIndex, collisionOffset, colors } = props;
  const column = useDerivedValue(() => withTiming(cellIndex.get() % mazeSize, SLIDE_CONFIG));
  const row = useDerivedValue(() =>
    withTiming(Math.floor(cellIndex.get() / mazeSize), SLIDE_CONFIG)
  );
  const center = useDerivedValue(() => ({
    x: column.get() + (collisionOffset ? collisionOffset.x.get() : 0),
    y: row.get() + (collisionOffset ? collisionOffset.y.get() : 0),
  }));

  return (
    <>
      <Circle
        c={center}
        r={METRICS.playerHaloRadius}
        color={colors.player}
        opacity={METRICS.playerHaloOpacity}
      />
      <Circle c={center} r={METRICS.playerRimRadius} color={colors.playerRim} />
      <Circle c={center} r={METRICS.playerRadius} color={colors.player} />
    </>
  );
});
