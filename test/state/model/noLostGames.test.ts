import * as fc from 'fast-check';

import { createMazeSpec } from '@maze';
import { deleteGame, expireUndo, undoDeletions } from '@state/slices/historySlice';
import { movePlayer, requestHint } from '@state/thunks/playThunks';
import { pauseGame, resumeGame, startGame } from '@state/thunks/sessionThunks';
import { clearHistory, saveChanges } from '@state/thunks/storageThunks';

import { createModel, createSimulation, listGames, markDeleted, NO_FAULTS } from './simulation';
import { flushPromises, moveTowardsExit } from '../../support/storeDriver';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 200);
const SPECS = ['dfs', 'prim'].map(algorithm => createMazeSpec({ size: 15, algorithm, seed: 0 }));
const KEYS = ['history', 'best', 'daily', 'active'];

function defineCommand(name, argumentArbitrary, runCommand) {
  return argumentArbitrary.map(argument => ({
    check: () => true,
    async run(model, simulation) {
      const { dispatch, getState } = simulation.appStore;
      simulation.nowMs += 1000;
      await runCommand({ model, simulation, dispatch, state: getState() }, argument);
      await flushPromises();
    },
    toString: () => `${name}(${fc.stringify(argument)})`,
  }));
}

const noArgument = fc.constant(undefined);

const requestArbitrary = fc.record({
  spec: fc.constantFrom(...SPECS),
  source: fc.constant('generated'),
  dailyDate: fc.constantFrom(undefined, '2027-01-09', '2027-01-10'),
});

const faultsArbitrary = fc.record({
  unreadableKeys: fc.subarray(KEYS, { maxLength: 2 }),
  unwritableKeys: fc.subarray(KEYS, { maxLength: 1 }),
  isSlow: fc.boolean(),
});

const startCommand = defineCommand('start', requestArbitrary, ({ dispatch }, request) => {
  void dispatch(startGame(request));
});

const playCommand = defineCommand(
  'play',
  fc.constantFrom(1, 5, Infinity),
  ({ simulation, dispatch, state }, moveCount) => {
    dispatch(resumeGame());
    if (state.game.active) moveTowardsExit(simulation.appStore, moveCount);
  }
);

const killCommand = defineCommand(
  'killAfter',
  fc.nat(4),
  async ({ simulation }, operationCount) => {
    await simulation.completeOperations(operationCount);
    await simulation.assertInvariants();
    await simulation.reopenApp();
  }
);

const COMMANDS = [
  ...[startCommand, playCommand, killCommand].flatMap(command => [command, command, command]),
  defineCommand('move', fc.constantFrom(...'URDL'), ({ dispatch }, direction) =>
    dispatch(movePlayer(direction))
  ),
  defineCommand('hint', noArgument, ({ dispatch }) => dispatch(requestHint())),
  defineCommand('pause', noArgument, ({ dispatch, state }) =>
    dispatch(pauseGame(state.game.active?.id))
  ),
  defineCommand('restart', noArgument, ({ dispatch, state }) => {
    if (state.game.active) void dispatch(startGame(state.game.active));
  }),
  defineCommand('delete', fc.nat(3), ({ model, dispatch, state }, index) => {
    const game = state.history.games[index];
    if (!game) return;
    markDeleted(model, [game]);
    dispatch(deleteGame(game.id));
  }),
  defineCommand('undo', noArgument, ({ model, dispatch, state }) => {
    state.history.deletedGames.forEach(game => model.deletedIds.delete(game.id));
    dispatch(undoDeletions());
  }),
  defineCommand('expireUndo', noArgument, ({ dispatch }) => dispatch(expireUndo())),
  defineCommand('clear', noArgument, ({ model, simulation, dispatch, state }) => {
    markDeleted(model, [...state.history.games, ...(simulation.disk.getJson('history') ?? [])]);
    dispatch(clearHistory());
  }),
  defineCommand(
    'setFaults',
    faultsArbitrary,
    ({ simulation }, faults) => (simulation.faults = faults)
  ),
  defineCommand(
    'stallDisk',
    noArgument,
    ({ simulation }) => (simulation.faults = { ...NO_FAULTS, isSlow: true })
  ),
  defineCommand('complete', fc.nat(3), ({ simulation }, count) =>
    simulation.completeOperations(count)
  ),
];

async function runSequence(commands) {
  const model = createModel();
  const simulation = await createSimulation(model);
  await fc.asyncModelRun(() => ({ model, real: simulation }), commands);
  await simulation.assertInvariants();

  // Once the faults end, every game in memory reaches the disk.
  simulation.faults = NO_FAULTS;
  await simulation.completeOperations(Infinity);
  await simulation.appStore.dispatch(saveChanges());
  const storedIds = (await simulation.assertInvariants()).map(game => game.id);
  expect(storedIds).toEqual(
    expect.arrayContaining(listGames(simulation.appStore).map(game => game.id))
  );
}

test(
  'no saved game or record is lost or duplicated by failures, stalls and kills',
  () => {
    const sequences = fc.commands(COMMANDS, { maxCommands: 60, size: 'max' });
    return fc.assert(fc.asyncProperty(sequences, runSequence), { numRuns: RUN_COUNT });
  },
  RUN_COUNT * 1000
);
