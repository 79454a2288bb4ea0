import type { SaveTask } from './syncedValue';

/**
 * Creates the function that saves all pending tasks. It never rejects, and its runs never overlap.
 * Each sequence saves in order and stops at its first failure, independently of the others.
 * `onFailure` is called once for consecutive failed runs.
 */
export function createWriter(sequences: SaveTask[][], onFailure: () => void): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;
  let isFailing = false;

  async function saveSequences(): Promise<void> {
    isRunQueued = false;
    const results = await Promise.allSettled(sequences.map(saveSequence));
    const wasFailing = isFailing;
    isFailing = results.some(result => result.status === 'rejected');
    if (isFailing && !wasFailing) onFailure();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(saveSequences);
    }
    return latestRun;
  };
}

/** The state can change during a write, so each iteration starts again from the first task. */
async function saveSequence(tasks: SaveTask[]): Promise<void> {
  const findPendingTask = () => tasks.find(task => task.isPending());
  for (let task = findPendingTask(); task; task = findPendingTask()) await task.save();
}
