import { compactBytes, errorCorrection } from './codewords.js';
import { patternOf, START, STOP } from './patterns.js';

// The shape that HUB-3A prescribes.
const COLUMNS = 9;
const CORRECTION_LEVEL = 4;
const MAX_ROWS = 31;
const ROW_HEIGHT = 3;

const CORRECTION_COUNT = 2 ** (CORRECTION_LEVEL + 1);
const PADDING = 900;

/** The length, the data, padding to the end of a row, and error correction. */
function symbolCodewords(bytes) {
  const data = compactBytes(bytes);
  const rowCount = Math.ceil((1 + data.length + CORRECTION_COUNT) / COLUMNS);
  if (rowCount > MAX_ROWS) throw new RangeError(`${bytes.length} bytes do not fit a barcode`);
  const length = rowCount * COLUMNS - CORRECTION_COUNT;
  const padded = [length, ...data, ...Array(length - 1 - data.length).fill(PADDING)];
  return [...padded, ...errorCorrection(padded, CORRECTION_COUNT)];
}

/** The codewords at a row's two ends, which in turn tell a reader the symbol's shape. */
function rowIndicators(row, rowCount) {
  const facts = [
    Math.floor((rowCount - 1) / 3),
    CORRECTION_LEVEL * 3 + ((rowCount - 1) % 3),
    COLUMNS - 1,
  ];
  const base = 30 * Math.floor(row / 3);
  return [base + facts[row % 3], base + facts[(row + 2) % 3]];
}

/** The rows of a PDF417 symbol for `text` in UTF-8, each a string of modules with '1' for a bar. */
export function encodePdf417(text) {
  const codewords = symbolCodewords([...new TextEncoder().encode(text)]);
  const rowCount = codewords.length / COLUMNS;
  return Array.from({ length: rowCount }, (_, row) => {
    const [left, right] = rowIndicators(row, rowCount);
    const own = [left, ...codewords.slice(row * COLUMNS, (row + 1) * COLUMNS), right];
    return START + own.map((codeword) => patternOf(codeword, row)).join('') + STOP;
  });
}

/** White modules on every side. Readers need two. */
const QUIET_ZONE = 4;

/** The symbol as one SVG `path` of bars, with a `width` and `height` that take in the quiet zone. */
export function drawPdf417(text) {
  const rows = encodePdf417(text);
  const bars = rows.flatMap((modules, row) =>
    [...modules.matchAll(/1+/g)].map(({ 0: bar, index }) => {
      const corner = `${QUIET_ZONE + index} ${QUIET_ZONE + row * ROW_HEIGHT}`;
      return `M${corner}h${bar.length}v${ROW_HEIGHT}h-${bar.length}z`;
    }),
  );
  return {
    path: bars.join(''),
    width: rows[0].length + 2 * QUIET_ZONE,
    height: rows.length * ROW_HEIGHT + 2 * QUIET_ZONE,
  };
}
