/** Calls `poll` with `intervalMs` between calls, and logs its failures. Returns a function that stops it. */
export function startPolling(name: string, intervalMs: number, poll: () => Promise<void>): () => Promise<void> {
  let isStopped = false;
  let currentPoll = Promise.resolve();
  let timer = setTimeout(runPoll, intervalMs);

  function runPoll(): void {
    currentPoll = poll()
      .catch((error: Error) => console.error(`${name}: ${error.message}`))
      .then(() => {
        if (!isStopped) {
          timer = setTimeout(runPoll, intervalMs);
        }
      });
  }

  return async () => {
    isStopped = true;
    clearTimeout(timer);
    await currentPoll;
  };
}
