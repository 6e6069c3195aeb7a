import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const pending = [];

/** Runs `undo` when the suite ends, fails or is interrupted; the newest first. */
export const atEnd = (undo) => pending.push(undo);

export async function cleanUp() {
  while (pending.length > 0) {
    await Promise.resolve().then(pending.pop()).catch(console.error);
  }
}

export function cleanUpOnSignal() {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => cleanUp().then(() => process.exit(1)));
  }
}

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'utility-account-'));
  atEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
