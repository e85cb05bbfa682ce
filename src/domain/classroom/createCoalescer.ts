/**
 * Returns a function that runs `task` for a key at once. All calls that arrive for that key
 * during a run cause one more run after it. `task` must not reject.
 */
export function createCoalescer<Key = void>(task: (key: Key) => Promise<unknown>) {
  const runningKeys = new Set<Key>();
  const pendingKeys = new Set<Key>();

  async function runWhilePending(key: Key): Promise<void> {
    runningKeys.add(key);
    while (pendingKeys.delete(key)) await task(key);
    runningKeys.delete(key);
  }

  return (key: Key): void => {
    pendingKeys.add(key);
    if (!runningKeys.has(key)) void runWhilePending(key);
  };
}
