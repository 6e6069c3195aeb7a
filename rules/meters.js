export const UNIT_OF_KIND = { electricity: 'kWh', gas: 'm3' };

export function contractState({ endDate, transferredOn }, today) {
  return transferredOn || (endDate && endDate < today) ? 'inactive' : 'active';
}

/** Meter codes and customer numbers match without spaces, hyphens, case or leading zeros. */
export const matchKey = (text) =>
  text
    .replace(/[\s-]/g, '')
    .toUpperCase()
    .replace(/^0+(?=.)/, '');
