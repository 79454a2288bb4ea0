import type { AnimatedProp } from '@shopify/react-native-skia';

import { BOARD_METRICS as METRICS } from '@styles/board';
import type { BoardColors } from '@styles/themes';

import { StrokedPath } from './StrokedPath';

interface Props {
  linePath: AnimatedProp<string>;
  dotsPath: AnimatedProp<string>;
  colors: BoardColors;
}

/** The player's path, and faint dots on the cells that were backed out of. */
export function RouteLayer({ linePath, dotsPath, colors }: Props) {
  return (
    <>
      <StrokedPath
        path={dotsPath}
        color={colors.path}
        width={METRICS.backtrackedDotWidth}
        opacity={METRICS.backtrackedDotOpacity}
      />
      <StrokedPath path={linePath} color={colors.path} width={METRICS.pathWidth} />
    </>
  );
}
