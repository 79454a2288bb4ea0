import { memo, useMemo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Route } from '@game/route';
import { createDotsPath, createLinePath, createWallsPath } from '@geometry/paths';
import type { Maze } from '@maze';
import { BOARD_METRICS as METRICS } from '@styles/board';
import { useAppTheme } from '@styles/themes';

/** These keep the lines of a thumbnail visible, in points. */
const MIN_WALL_WIDTH = 0.6;
const MIN_PATH_WIDTH = 1.8;

interface Props {
  maze: Maze;
  route?: Route | null;
  width: number;
  wallColor?: string;
  /** SVG elements in cell units, drawn first. */
  underlay?: React.ReactNode;
  /** SVG elements in cell units, drawn last. */
  children?: React.ReactNode;
}

/** A still maze. Unlike a Skia canvas it is cheap enough for list rows. */
export const MazeSvg = memo(function MazeSvg(props: Props) {
  const { maze, route, width, wallColor, underlay, children } = props;
  const { board: colors } = useAppTheme();
  const { size, start, exit } = maze;
  const wallsPath = useMemo(() => createWallsPath(maze), [maze]);

  return (
    <Svg width={width} height={width} viewBox={`-0.5 -0.5 ${size} ${size}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {underlay}
        <Path
          testID="walls"
          d={wallsPath}
          stroke={wallColor ?? colors.wall}
          strokeWidth={Math.max(METRICS.wallWidth, (MIN_WALL_WIDTH * size) / width)}
        />
        {route && (
          <>
            <Path
              d={createDotsPath(size, route.backtrackedCells)}
              stroke={colors.path}
              strokeOpacity={METRICS.backtrackedDotOpacity}
              strokeWidth={METRICS.backtrackedDotWidth}
            />
            <Path
              d={createLinePath(size, route.path)}
              stroke={colors.path}
              strokeWidth={Math.max(METRICS.pathWidth, (MIN_PATH_WIDTH * size) / width)}
            />
          </>
        )}
      </G>
      <G fill={colors.background} strokeWidth={METRICS.markerRingWidth}>
        <Circle cx={start.c} cy={start.r} r={METRICS.startRadius} stroke={colors.path} />
        <Circle cx={exit.c} cy={exit.r} r={METRICS.exitRadius} stroke={colors.exit} />
        <Circle cx={exit.c} cy={exit.r} r={METRICS.exitDotRadius} fill={colors.exit} />
      </G>
      {children}
    </Svg>
  );
});
