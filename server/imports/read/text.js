import { createReadStream } from 'node:fs';
import { MAX_LINES, MAX_ROW_LENGTH } from '../limits.js';
import { Fault } from '../problems.js';

const UNDECODABLE = '\ufffd';

const notText = (encoding) =>
  `This is not ${encoding.toUpperCase()} text. Name the file's encoding: --encoding windows-1250 ` +
  `for Excel's CSV on Croatian Windows, or --encoding utf-16le for its Unicode Text. ` +
  'A workbook has to be saved as CSV first.';

/** One-byte encodings take any bytes, so UTF-8 named as one of them would be garbled silently. */
const isMisnamed = (bytes, encoding) =>
  !encoding.startsWith('utf') && /[čćđšž]/i.test(bytes.toString('utf8'));

const MISNAMED = 'This is UTF-8 text. Import it by itself, without --encoding.';

export const ROW_TOO_LONG = `The row is longer than ${MAX_ROW_LENGTH} characters`;

function countBreaks(text) {
  let count = 0;
  for (let at = text.indexOf('\n'); at !== -1; at = text.indexOf('\n', at + 1)) count += 1;
  return count;
}

/** A file's text in pieces of whole lines that end in LF, so that all count its lines alike. */
export async function* textOf({ path, encoding = 'utf-8', onBytes }) {
  const decoder = new TextDecoder(encoding);
  let line = 1;
  let rest = '';

  function checked(piece) {
    const text = piece.replace(/\r\n?/g, '\n');
    if (text.includes(UNDECODABLE)) {
      const before = text.slice(0, text.indexOf(UNDECODABLE));
      throw new Fault(notText(decoder.encoding), { line: line + countBreaks(before) });
    }
    line += countBreaks(text);
    if (line > MAX_LINES + 1) throw new Fault(`The file has more than ${MAX_LINES} lines`);
    return text;
  }

  for await (const bytes of createReadStream(path)) {
    if (isMisnamed(bytes, decoder.encoding)) throw new Fault(MISNAMED);
    const text = rest + decoder.decode(bytes, { stream: true });
    // A CR at the very end may be half of a CRLF.
    const end = Math.max(text.lastIndexOf('\n'), text.slice(0, -1).lastIndexOf('\r')) + 1;
    rest = text.slice(end);
    yield checked(text.slice(0, end));
    if (rest.length > MAX_ROW_LENGTH) throw new Fault(ROW_TOO_LONG, { line });
    onBytes?.(bytes.length);
  }
  yield checked(rest + decoder.decode());
}
