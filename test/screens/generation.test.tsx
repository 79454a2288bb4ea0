import { ALGORITHMS, createMaze, createMazeSpec, recordGeneration, WALL } from '@maze';
import { THEMES } from '@styles/themes';
import { GENERATOR_INFO } from '@text/algorithmInfo';

import {
  advanceTime,
  expectHeading,
  expectLabel,
  expectText,
  openNewMaze,
  pressButtons,
  scrubTo,
} from '../support/appDriver';
import { drawBoard } from '../support/boardPixels';

const createSpec = algorithm => createMazeSpec({ size: 15, algorithm, seed: 0 });

async function openGeneration(algorithm) {
  const services = await openNewMaze(createSpec(algorithm));
  await pressButtons('Watch it being built');
  return services;
}

const findWallCells = async () => (await drawBoard(15)).findCells(THEMES.light.board.wall);

test.each(ALGORITHMS)('%s ends on exactly the maze that Play opens', async algorithm => {
  const { store } = await openGeneration(algorithm);
  await pressButtons('Play');
  await advanceTime(3000);
  const wallCells = await findWallCells();

  await pressButtons('Play maze');
  const { cells } = createMaze(store.getJson('active').spec);
  expect(wallCells).toEqual([...cells.keys()].filter(cell => cells[cell] === WALL));
});

test.each([
  ['dfs', 224, 'DFS starts with one open room.'],
  ['kruskal', 176, 'Kruskal starts with every room walled in.'],
  ['division', 56, 'Division starts with one empty hall.'],
])('%s starts with %i wall cells', async (algorithm, wallCount, caption) => {
  await openGeneration(algorithm);
  expect(await findWallCells()).toHaveLength(wallCount);
  expectText(caption);
});

test.each(ALGORITHMS)('the info sheet explains %s', async algorithm => {
  await openGeneration(algorithm);
  await pressButtons('How it works');
  expectHeading(GENERATOR_INFO[algorithm].name);
});

test('the finished maze can be visualised', async () => {
  await openGeneration('kruskal');
  await scrubTo(recordGeneration(createSpec('kruskal')).steps.length);
  await pressButtons('Visualise');
  expectLabel('Frame 0/59');
});
