const MB = 1024 * 1024;

// A supplier of 500,000 customers has 18 million bills in three years, in about 2.5 GB.
export const MAX_FILE_BYTES = 4096 * MB;
export const MAX_LINES = 50_000_000;
export const MAX_ROW_LENGTH = 65_536;
export const MAX_ROWS_ABOVE_HEADER = 50;
export const MAX_PDF_BYTES = 10 * MB;
export const MAX_PROBLEMS = 100;

export const inMegabytes = (bytes) => `${bytes / MB} MB`;
