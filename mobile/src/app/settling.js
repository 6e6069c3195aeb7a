/** Work that nobody is waiting for lets the first screen paint and take its first taps. */
export const SETTLE_MS = 300;
