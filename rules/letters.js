/** In lower case and without diacritics: Đurđica Šimić is durdica simic. */
export const plainLowerCase = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd');
