import { type Direction, getDirectionBetween } from './grid';
import { INITIAL_HEADING } from './solvers/rightHand';
import { tracePath, UNDISCOVERED } from './solvers/search';
import type { SolverRun } from './types';

export function countVisitedCells(run: SolverRun, frame: number): number {
  return new Set(run.visitedOrder.slice(0, frame)).size;
}

/** Counts the cells that are discovered but not visited at `frame`. */
export function countFrontierCells(run: SolverRun, frame: number): number {
  const discovered = run.discoveryFrames.filter(value => value !== UNDISCOVERED && value <= frame);
  return discovered.length - countVisitedCells(run, frame);
}

export function getDistanceFromStart(run: SolverRun, cellIndex: number): number {
  return tracePath(run.parents, cellIndex).length - 1;
}

/** Returns the direction that the right-hand solver faces at `frame`. */
export function getHeading(size: number, { visitedOrder }: SolverRun, frame: number): Direction {
  if (frame < 2) return INITIAL_HEADING;
  return getDirectionBetween(size, visitedOrder[frame - 2], visitedOrder[frame - 1]);
}

/** Ranks `run` by frame count, from 1. Runs with equal counts share a rank. */
export function getRank(run: SolverRun, runs: SolverRun[]): number {
  return 1 + runs.filter(other => other.visitedOrder.length < run.visitedOrder.length).length;
}
