import { createHash } from 'node:crypto';
import { readFileSync, realpathSync, statSync } from 'node:fs';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { inMegabytes, MAX_PDF_BYTES } from '../limits.js';
import { Fault, quoted } from '../problems.js';

const pdfFault = (reason) => new Fault(reason, { column: 'pdf' });

function isInside(folder, path) {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

/** The real path of a PDF that a CSV file in `folder` names. Links may not lead out of it. */
export function locatePdf(folder, name) {
  const outside = () => pdfFault(`${quoted(name)} is not beside the CSV file or below it`);
  const named = resolve(folder, name.replaceAll('\\', '/'));
  if (name.includes('\0') || !isInside(folder, named)) throw outside();
  if (!attempt(name, () => statSync(named)).isFile()) throw pdfFault(`${quoted(name)} is no file`);
  const path = realpathSync(named);
  if (!isInside(realpathSync(folder), path)) throw outside();
  return path;
}

function attempt(name, action) {
  try {
    return action();
  } catch ({ code }) {
    throw pdfFault(`${quoted(name)} ${code === 'ENOENT' ? 'does not exist' : 'cannot be read'}`);
  }
}

/**
 * A bill's PDF as `{ id, bytes }`. The id follows from the content, so an unchanged file is known
 * by its id and never stored again.
 */
export function readPdf({ billNumber, pdf, pdfPath }) {
  if (attempt(pdf, () => statSync(pdfPath)).size > MAX_PDF_BYTES) {
    throw pdfFault(`${quoted(pdf)} is larger than ${inMegabytes(MAX_PDF_BYTES)}`);
  }
  const bytes = attempt(pdf, () => readFileSync(pdfPath));
  if (!bytes.subarray(0, 1024).includes('%PDF-')) throw pdfFault(`${quoted(pdf)} is not a PDF`);
  const digest = createHash('sha256').update(`${billNumber}\n`).update(bytes).digest('hex');
  // In the form of a version 8 UUID.
  const id = digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  return { id, bytes };
}
