import { unitSign } from '../format.js';
import { changeOf } from './figures.js';

// Excel splits and reads a CSV file by the computer's region, so each language has its own form.
const DIALECTS = {
  en: { separator: ',', decimalSign: '.' },
  hr: { separator: ';', decimalSign: ',' },
};

// Without the byte order mark, Excel garbles č, ³ and €.
const BYTE_ORDER_MARK = '\ufeff';

const QUALITIES = {
  actual: { en: 'actual', hr: 'stvarno' },
  estimated: { en: 'estimated', hr: 'procjena' },
  partial: { en: 'partial', hr: 'dio mjeseca' },
  none: { en: 'no data', hr: 'nema podataka' },
};

const toTenths = (value) => (value == null ? undefined : Math.round(value * 10) / 10);
const toEuros = (cents) => (cents === undefined ? undefined : cents / 100);

const columnsFor = (unit, language) => [
  { en: 'Month', hr: 'Mjesec', cell: ({ month }) => month },
  { en: 'Consumption', hr: 'Potrošnja', unit, cell: ({ entry }) => entry?.quantity },
  { en: 'High tariff', hr: 'Viša tarifa', unit, cell: ({ entry }) => entry?.high },
  { en: 'Low tariff', hr: 'Niža tarifa', unit, cell: ({ entry }) => entry?.low },
  { en: 'Fed in', hr: 'Predano', unit, cell: ({ entry }) => entry?.exported },
  { en: 'Cost', hr: 'Trošak', unit: '€', cell: ({ entry }) => toEuros(entry?.costCents) },
  { en: 'A year earlier', hr: 'Godinu ranije', unit, cell: ({ earlier }) => earlier?.quantity },
  { en: 'Difference', hr: 'Razlika', unit, cell: (slot) => changeOf([slot])?.difference },
  { en: 'Change', hr: 'Promjena', unit: '%', cell: (slot) => toTenths(changeOf([slot])?.percent) },
  {
    en: 'Data',
    hr: 'Podatak',
    cell: ({ entry }) => QUALITIES[entry ? entry.quality : 'none'][language],
  },
];

/**
 * A row for each slot, without the columns that no month fills. Cells hold only numbers and the
 * words above, so none needs quoting and none can be read as a formula.
 */
export function consumptionCsv(slots, unit, language) {
  const { separator, decimalSign } = DIALECTS[language];
  const columns = columnsFor(unitSign(unit), language).filter(({ cell }) =>
    slots.some((slot) => cell(slot) !== undefined),
  );
  const heading = (column) =>
    column.unit ? `${column[language]} (${column.unit})` : column[language];
  const text = (value = '') => String(value).replace('.', decimalSign);
  const rows = slots.map((slot) => columns.map(({ cell }) => text(cell(slot))));
  const lines = [columns.map(heading), ...rows].map((cells) => `${cells.join(separator)}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
