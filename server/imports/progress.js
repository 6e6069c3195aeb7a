import { stat } from 'node:fs/promises';

/** Tells `onProgress` how far an import is: in bytes while reading, and then in kinds of file. */
export async function trackProgress(files, onProgress = () => {}) {
  const stats = await Promise.all(files.map(({ path }) => stat(path).catch(() => ({ size: 0 }))));
  const total = stats.reduce((sum, { size }) => sum + size, 0);
  let done = 0;
  return {
    read: (bytes) => onProgress({ step: 'reading', done: (done += bytes), total }),

    *through(step, items) {
      for (const [done, item] of items.entries()) {
        onProgress({ step, done, total: items.length });
        yield item;
      }
    },
  };
}
