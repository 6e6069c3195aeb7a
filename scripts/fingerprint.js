import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/** Every file at or below a path of the project. */
export function filesAt(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
}

/** Runs `make`, unless the `stamp` file shows that it has run on these very `inputs`. */
export async function whenChanged({ inputs, stamp, salt = '' }, make) {
  const hash = createHash('sha256').update(salt);
  for (const file of inputs) hash.update(file).update(readFileSync(join(ROOT, file)));
  const fingerprint = hash.digest('hex');
  const stampFile = join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;
  await make();
  writeFileSync(stampFile, fingerprint);
}
