import { KINDS } from './kinds/index.js';
import { ImportRefused, quoted } from './problems.js';

const CHOICES = { decimal: ['comma', 'point'], dateOrder: ['day-first', 'month-first'] };

function isEncoding(label) {
  try {
    return Boolean(new TextDecoder(label));
  } catch {
    return false;
  }
}

/** Refuses kinds and options that do not exist, before anything is read. */
export function checkRequest(files, options) {
  const problems = [];
  const add = (reason, file = null) => problems.push({ file, line: null, column: null, reason });
  for (const { kind, name } of files) {
    if (!KINDS.includes(kind))
      add(`The kind ${quoted(kind)} is not one of ${KINDS.join(', ')}`, name);
  }
  if (!isEncoding(options.encoding)) {
    add(`${quoted(options.encoding)} is not an encoding like utf-8 or windows-1250`);
  }
  for (const [name, choices] of Object.entries(CHOICES)) {
    const value = options[name];
    if (value && !choices.includes(value)) add(`${quoted(value)} is not ${choices.join(' or ')}`);
  }
  if (problems.length > 0) throw new ImportRefused(problems);
}
