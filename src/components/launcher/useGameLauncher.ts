import { createContext, use } from 'react';

import type { Game, GameRequest } from '@game/types';

/** Each function opens Play directly above Home, and ignores a call while another is pending. */
export interface GameLauncher {
  /** Asks first if that would abandon a game that has moves. */
  launchGame(request: GameRequest): void;
  restartGame(game: Game): void;
  reopenGame(game: Game): void;
}

export const GameLauncherContext = createContext<GameLauncher | null>(null);

export function useGameLauncher(): GameLauncher {
  const launcher = use(GameLauncherContext);
  if (!launcher) throw new Error('useGameLauncher requires a GameLauncherProvider');
  return launcher;
}
