import { remainingCents } from '../bills.js';
import { drawPdf417 } from './pdf417.js';

const PURPOSE_OF_KIND = { electricity: 'ELEC', gas: 'GASB' };

/** Letters and signs that Unicode does not take apart into plain ones. */
const STAND_INS = { đ: 'd', Đ: 'D', Ð: 'D', ß: 'ss', '&': '+', '’': "'", '–': '-', '—': '-' };

/** One line of the characters that HUB-3A allows. Readers garble diacritics, so those go too. */
const field = (text, maxLength) =>
  (text ?? '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z\d,.:+?'/()-]/g, (character) => STAND_INS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();

/** The text of a HUB-3A payment barcode. `payer` and `payee` are `{ name, street, place }`. */
function hub3Payload(payment) {
  const { amountCents, payer, payee, iban, model, reference, purpose, description } = payment;
  if (!/^[1-9]\d{0,14}$/.test(amountCents)) {
    throw new RangeError(`${amountCents} is not an amount in cents that can be paid`);
  }
  const lines = [
    'HRVHUB30',
    'EUR',
    String(amountCents).padStart(15, '0'),
    field(payer.name, 30),
    field(payer.street, 27),
    field(payer.place, 27),
    field(payee.name, 25),
    field(payee.street, 25),
    field(payee.place, 27),
    iban,
    model,
    reference,
    purpose,
    field(description, 35),
  ];
  return `${lines.join('\n')}\n`;
}

/** 'Ilica 10, 10000 Zagreb' in its two lines. An address without a postcode is all street. */
function splitAddress(address) {
  const [, street = address, place] = /^(.*[^\s,])[\s,]+(\d{2} ?\d{3}\s+\D.*)$/.exec(address) ?? [];
  return { street, place };
}

/** The payload that pays what remains of a bill. `meter` gives `holderName`, `address` and `kind`. */
export const billPayload = (bill, meter, supplier) =>
  hub3Payload({
    amountCents: remainingCents(bill),
    payer: { name: meter.holderName, ...splitAddress(meter.address) },
    payee: supplier,
    iban: bill.iban,
    model: bill.model,
    reference: bill.reference,
    purpose: PURPOSE_OF_KIND[meter.kind],
    description: `Račun ${bill.number}`,
  });

export const billBarcode = (bill, meter, supplier) =>
  drawPdf417(billPayload(bill, meter, supplier));
