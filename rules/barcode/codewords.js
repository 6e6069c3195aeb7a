const MODULUS = 929;
const BYTES_LATCH = 901;
const WHOLE_GROUPS_LATCH = 924;
const GROUP_BYTES = 6;

/** Six bytes, read as one number, in five base-900 digits. 48 bits fit a double exactly. */
function compactGroup(group) {
  const value = group.reduce((sum, byte) => sum * 256 + byte, 0);
  return [4, 3, 2, 1, 0].map((place) => Math.floor(value / 900 ** place) % 900);
}

/** Byte compaction, with its latch first. Bytes after the last whole group stand as they are. */
export function compactBytes(bytes) {
  const codewords = [bytes.length % GROUP_BYTES === 0 ? WHOLE_GROUPS_LATCH : BYTES_LATCH];
  for (let start = 0; start < bytes.length; start += GROUP_BYTES) {
    const group = bytes.slice(start, start + GROUP_BYTES);
    codewords.push(...(group.length === GROUP_BYTES ? compactGroup(group) : group));
  }
  return codewords;
}

const negate = (value) => (MODULUS - (value % MODULUS)) % MODULUS;

/** (x − 3)(x − 3²)…(x − 3^degree), highest power first, without its leading 1. */
function generator(degree) {
  let product = [1];
  let root = 1;
  while (product.length <= degree) {
    root = (root * 3) % MODULUS;
    product = [...product, 0].map(
      (term, index, terms) => (term + negate(root * (terms[index - 1] ?? 0))) % MODULUS,
    );
  }
  return product.slice(1);
}

/** The `count` Reed–Solomon codewords that follow `codewords`. */
export function errorCorrection(codewords, count) {
  const divisor = generator(count);
  let remainder = Array(count).fill(0);
  for (const codeword of codewords) {
    const factor = codeword + remainder[0];
    remainder = divisor.map(
      (term, index) => ((remainder[index + 1] ?? 0) + negate(factor * term)) % MODULUS,
    );
  }
  return remainder.map(negate);
}
