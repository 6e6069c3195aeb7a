import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for `isDone()`, and throws if `what` takes longer than anything healthy would. */
export async function until(what, isDone, { seconds = 60 } = {}) {
  const giveUpAt = performance.now() + seconds * 1000;
  while (!(await isDone())) {
    if (performance.now() > giveUpAt) throw new Error(`Waited ${seconds} s in vain for ${what}`);
    await sleep(25);
  }
}
