export function isCroatianIban(iban) {
  if (!/^HR\d{19}$/.test(iban)) return false;
  // ISO 13616: the first four characters move to the end, with H as 17 and R as 27.
  const digits = `${iban.slice(4)}1727${iban.slice(2, 4)}`;
  return [...digits].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0) === 1;
}

/** The digit that completes a reference under model HR01. */
export function hr01CheckDigit(referenceWithoutIt) {
  const digits = [...referenceWithoutIt.replace(/-/g, '')].reverse();
  const rest = digits.reduce((sum, digit, place) => sum + Number(digit) * (place + 2), 0) % 11;
  return String(rest < 2 ? 0 : 11 - rest);
}

export function isValidReference(model, reference) {
  if (model === 'HR99') return reference === '';
  if (reference.length > 22 || !/^\d{1,12}(-\d{1,12}){0,2}$/.test(reference)) return false;
  return model !== 'HR01' || reference.endsWith(hr01CheckDigit(reference.slice(0, -1)));
}
