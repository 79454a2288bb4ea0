import type { Algorithm, Solver } from '@maze';

export interface AlgorithmInfo {
  name: string;
  idea: string;
  pseudocode: string[];
  /** What holds when a maze has loops or, for a generator, why it makes none. */
  guarantee: string;
  /** True if `guarantee` states a weakness. */
  isLimitation?: boolean;
}

export const SOLVER_INFO: Record<Solver, AlgorithmInfo> = {
  dfs: {
    name: 'Depth-first search',
    idea: 'DFS follows one corridor as far as it goes. At a dead end it jumps back to the last fork.',
    pseudocode: [
      'stack = [start]',
      'until the exit is taken:',
      '  take the newest cell',
      '  add its new neighbours',
    ],
    guarantee: 'With loops it finds a path, but maybe not the shortest',
    isLimitation: true,
  },
  bfs: {
    name: 'Breadth-first search',
    idea: 'BFS spreads out evenly. It visits every cell one step from the start, then every cell two steps away, and so on.',
    pseudocode: [
      'queue = [start]',
      'until the exit is taken:',
      '  take the oldest cell',
      '  add its new neighbours',
    ],
    guarantee: 'Finds the shortest path, even with loops',
  },
  astar: {
    name: 'A* search',
    idea: 'A* tries the most promising cell first. Its estimate is the distance to the exit if there were no walls.',
    pseudocode: [
      'frontier = [start]',
      'until the exit is taken:',
      '  take the cell with the lowest',
      '    steps so far + estimate',
      '  add its new neighbours',
    ],
    guarantee: 'Finds the shortest path, even with loops',
  },
  righthand: {
    name: 'Right-hand rule',
    idea: 'Keep your right hand on the wall and walk. It needs no map and no memory, but it walks back out of every dead end that it enters.',
    pseudocode: [
      'face down',
      'until at the exit:',
      '  turn right',
      '  while a wall is ahead:',
      '    turn left',
      '  step forward',
    ],
    guarantee: 'With loops it can circle forever, unless start and exit touch the same wall',
    isLimitation: true,
  },
};

export const GENERATOR_INFO: Record<Algorithm, AlgorithmInfo> = {
  dfs: {
    name: 'Depth-first carving',
    idea: 'DFS digs one tunnel at random until it is stuck, then backs up and branches off. That makes long, winding corridors.',
    pseudocode: [
      'stack = [first room]',
      'while the stack has rooms:',
      '  if the top room has a',
      '  closed neighbour:',
      '    carve to one, push it',
      '  else: pop the top room',
    ],
    guarantee: 'Never makes a loop: it only carves into closed rooms',
  },
  prim: {
    name: "Prim's algorithm",
    idea: 'Prim grows the maze from one room, each time through a random wall on its edge. That makes many short dead ends.',
    pseudocode: [
      'open a room, list its walls',
      'while the list has walls:',
      '  take a random wall',
      '  if the far room is closed:',
      '    carve, list its walls',
    ],
    guarantee: 'Never makes a loop: each room is opened once',
  },
  kruskal: {
    name: "Kruskal's algorithm",
    idea: 'Every room starts as a group of its own. Kruskal opens random walls between groups until only one group is left.',
    pseudocode: [
      'shuffle all the walls',
      'for each wall:',
      '  if its two rooms are in',
      '  different groups:',
      '    open it, join the groups',
    ],
    guarantee: 'Never makes a loop: it only joins separate groups',
  },
  division: {
    name: 'Recursive division',
    idea: 'Division adds walls instead of carving. It splits a hall with a wall that has one gap, then splits each half the same way.',
    pseudocode: [
      'divide(hall):',
      '  if one room wide: stop',
      '  add a wall with one gap',
      '  divide(first half)',
      '  divide(second half)',
    ],
    guarantee: 'Leaves no loop: two halves share exactly one gap',
  },
};
