import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BestRecord, Game, GameSource } from '@game/types';
import type { MazeSpec } from '@maze';

export type RouteParams = {
  Home: undefined;
  NewMaze: undefined;
  Play: { gameId: string };
  Result: { game: Game; previousBest: BestRecord | null };
  Visualise: { spec: MazeSpec; source: GameSource };
  Race: { spec: MazeSpec };
  Generation: { spec: MazeSpec };
  Share: { spec: MazeSpec };
  Import: { url: string } | undefined;
  History: undefined;
  Replay: { game: Game };
  Settings: undefined;
  HowToPlay: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
