import fs from 'node:fs';

const { writeSync } = fs;

const log = (entry) => writeSync(1, `${JSON.stringify(entry)}\n`);

/**
 * Runs each of `stages` with `log`, which prints a JSON line, and logs which writes to disk it made.
 * The process kills itself at write number `killAt`.
 */
export async function runUntilKilled(stages, killAt) {
  let writes = 0;
  fs.writeSync = (...args) => {
    writes += 1;
    if (writes === Number(killAt)) process.kill(process.pid, 'SIGKILL');
    return writeSync(...args);
  };
  for (const [stage, run] of Object.entries(stages)) {
    const firstWrite = writes + 1;
    await run(log);
    log({ stage, firstWrite, lastWrite: writes });
  }
}
