export const HEADER_INSET = 10;
