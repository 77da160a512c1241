/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one following run,
 * so each returned promise settles after a run that started after the call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    currentRun = task();
    return currentRun;
  }

  return () => {
    nextRun ??= currentRun.then(startRun, startRun);
    return nextRun;
  };
}
