/**
 * Makes `limit(request, isUrgent)`, which runs `request(abortSignal)` once fewer than `most` are
 * running. An urgent one doesn't wait: the oldest routine request is aborted, and run again later.
 */
export function createRequestLimiter(most) {
  const waiting = [];
  const running = new Map();

  function startWaiting() {
    while (running.size < most && waiting.length > 0) run(waiting.shift());
  }

  async function run(job) {
    const controller = new AbortController();
    running.set(job, controller);
    const result = job.request(controller.signal);
    await Promise.allSettled([result]);
    if (controller.signal.aborted) return;
    running.delete(job);
    job.resolve(result);
    startWaiting();
  }

  function makeRoom() {
    const oldest = [...running.keys()].find(({ isUrgent }) => !isUrgent);
    if (!oldest || running.size < most) return;
    running.get(oldest).abort();
    running.delete(oldest);
    waiting.push(oldest);
  }

  return (request, isUrgent) =>
    new Promise((resolve) => {
      if (isUrgent) makeRoom();
      waiting[isUrgent ? 'unshift' : 'push']({ request, isUrgent, resolve });
      startWaiting();
    });
}
