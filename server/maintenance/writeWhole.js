import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Lets `fill(draft)` write a private file, which takes the name `file` only once it is whole. */
export async function writeWhole(file, fill) {
  if (existsSync(file)) throw new Error(`${file} exists already, and is never overwritten.`);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.${randomUUID()}.partial`;
  const handle = await open(draft, 'wx', 0o600);
  try {
    await fill(draft);
    await handle.sync();
    await rename(draft, file);
  } finally {
    await handle.close();
    await rm(draft, { force: true });
  }
}
