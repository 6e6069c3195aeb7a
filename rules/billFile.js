/** A file name for a bill. Its number often has slashes, which no file system takes. */
export const billFileName = (bill, extension) =>
  `racun-${bill.number.replace(/[^A-Za-z\d]+/g, '-')}.${extension}`;
