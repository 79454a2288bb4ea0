import { type Algorithm, countRooms, type Generation, type GenerationStep } from '@maze';

import { type Caption, START_PROMPT } from './caption';
import { formatCount } from './format';
import { ALGORITHM_LABELS } from './labels';

type StepKind = GenerationStep['kind'];

interface Progress {
  lastKind: StepKind;
  roomCount: number;
  countSteps(kind: StepKind): number;
}

const INITIAL_TITLES: Record<Algorithm, string> = {
  dfs: 'DFS starts with one open room.',
  prim: 'Prim starts with one open room.',
  kruskal: 'Kruskal starts with every room walled in.',
  division: 'Division starts with one empty hall.',
};

const describeOpenRooms = ({ roomCount, countSteps }: Progress) =>
  `${countSteps('carve') + 1} of ${roomCount} rooms open.`;

const STEP_DESCRIBERS: Record<Algorithm, (progress: Progress) => Caption> = {
  dfs: progress => ({
    title:
      progress.lastKind === 'carve'
        ? 'DFS carves into a random closed room.'
        : 'No closed room here, so DFS backs up.',
    detail: `${describeOpenRooms(progress)} At a dead end it backs up to the last room with a choice.`,
  }),
  prim: progress => ({
    title:
      progress.lastKind === 'carve'
        ? 'Prim carves through a random edge wall.'
        : 'Both sides are open, so this wall stays.',
    detail: `${describeOpenRooms(progress)} The maze grows outwards from anywhere on its edge.`,
  }),
  kruskal: ({ lastKind, roomCount, countSteps }) => ({
    title:
      lastKind === 'carve'
        ? 'Kruskal joins two groups of rooms.'
        : 'Already joined, so this wall stays.',
    detail: `${formatCount(roomCount - countSteps('carve'), 'group')} left. Opening a wall inside a group would make a loop.`,
  }),
  division: ({ lastKind, countSteps }) => ({
    title: lastKind === 'wall' ? 'Division adds a wall across a hall.' : 'Division leaves one gap.',
    detail: `${formatCount(countSteps('wall'), 'wall piece')} added. Each half is split again until only corridors remain.`,
  }),
};

export function getGenerationCaption(
  algorithm: Algorithm,
  { maze, steps }: Generation,
  frame: number
): Caption {
  const roomCount = countRooms(maze.size);
  if (frame === 0) {
    return { title: INITIAL_TITLES[algorithm], detail: START_PROMPT };
  }
  if (frame === steps.length) {
    return {
      title: `${ALGORITHM_LABELS[algorithm]} has finished.`,
      detail: `${roomCount} rooms, with one route between any two.`,
    };
  }
  const appliedSteps = steps.slice(0, frame);
  return STEP_DESCRIBERS[algorithm]({
    lastKind: steps[frame - 1].kind,
    roomCount,
    countSteps: kind => appliedSteps.filter(step => step.kind === kind).length,
  });
}
