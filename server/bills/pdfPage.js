import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { openSync as openFont } from 'fontkit';
import PDFDocument from 'pdfkit';

const { resolve } = createRequire(import.meta.url);

// pdfkit's own fonts silently drop č, ć and đ. Parsing ours is most of the work, so it happens once.
const notoSans = (weight) =>
  openFont(resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`));
const REGULAR = notoSans('400Regular');
const BOLD = notoSans('700Bold');

const COLORS = { text: '#1e293b', muted: '#64748b', accent: '#0369a1', bars: '#000000' };
const MARGIN = 56;
const LABEL_WIDTH = 170;
const ROW_HEIGHT = 18;

/** In points. Twice the size on a printed slip, since most people scan it off a monitor. */
const MODULE = 1.44;

/** An A4 document that is written from top to bottom, and runs on to further pages. */
export function startDocument({ title, language }) {
  const doc = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: REGULAR,
    lang: language,
    info: { Title: title },
  });
  const style = (font, size, color) => doc.font(font).fontSize(size).fillColor(color);
  const keepTogether = (height) => doc.y + height > doc.page.maxY() && doc.addPage();

  return {
    title: (text) => style(BOLD, 18, COLORS.accent).text(text, MARGIN),
    note: (text) => style(REGULAR, 10, COLORS.muted).text(text, MARGIN),

    heading(text) {
      doc.y += ROW_HEIGHT;
      keepTogether(3 * ROW_HEIGHT);
      style(BOLD, 13, COLORS.text).text(text, MARGIN).moveDown(0.3);
    },

    row(label, value, { strong = false } = {}) {
      keepTogether(ROW_HEIGHT);
      const top = doc.y;
      style(REGULAR, 10, COLORS.muted).text(label, MARGIN, top);
      style(strong ? BOLD : REGULAR, 10, COLORS.text).text(value, MARGIN + LABEL_WIDTH, top);
      doc.moveDown(0.3);
    },

    barcode({ path, height }) {
      keepTogether(height * MODULE + ROW_HEIGHT);
      doc.save().translate(MARGIN, doc.y + ROW_HEIGHT / 2);
      doc.scale(MODULE).path(path).fill(COLORS.bars).restore();
      doc.y += height * MODULE + ROW_HEIGHT;
    },

    finish() {
      doc.end();
      return buffer(doc);
    },
  };
}
