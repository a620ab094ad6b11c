/**
 * Makes a job whose writes happen together or not at all. The `app` that the job gets is bound to
 * the transaction, so it can be handed to any other job, and atomic ones join in. It has no `http`:
 * every other query waits until the job ends, so the job must not wait for the network.
 */
export function atomic(job, options) {
  return ({ db, clock, files, log }, ...args) =>
    db.transaction((inside) => job({ db: inside, clock, files, log }, ...args), options);
}

/** The same, for a job that can take many seconds. The player carries on meanwhile. */
export const longAtomic = (job) => atomic(job, { isLong: true });
