// Hands queries to a fixed number of workers, and drops those that wait past their deadline.
import { SOURCE_TIMEOUT_MS } from '../../limits.js';
import { createWorker, SILENT_OUTCOME } from './worker.js';

export function createWorkerPool(config) {
  const workers = Array.from({ length: config.maxConnections }, () => createWorker(config));
  // A stack, so that a light load reuses running processes and starts no more.
  const idleWorkers = [...workers];
  const waitingJobs = new Set();

  async function runNextJob() {
    const [job] = waitingJobs;
    if (!job || idleWorkers.length === 0) return;
    waitingJobs.delete(job);
    const worker = idleWorkers.pop();
    job.finish(await worker.runQuery(job.address));
    idleWorkers.push(worker);
    runNextJob();
  }

  /** Resolves with `{ reading }` or `{ failure }` within SOURCE_TIMEOUT_MS. */
  function runQuery(address) {
    return new Promise((resolve) => {
      const job = {
        address,
        finish(outcome) {
          clearTimeout(timer);
          waitingJobs.delete(job);
          resolve(outcome);
        },
      };
      const timer = setTimeout(job.finish, SOURCE_TIMEOUT_MS, SILENT_OUTCOME);
      waitingJobs.add(job);
      runNextJob();
    });
  }

  function close() {
    waitingJobs.forEach((job) => job.finish(SILENT_OUTCOME));
    workers.forEach((worker) => worker.close());
  }

  return { runQuery, close };
}
