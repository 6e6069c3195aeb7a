/** A native header pads its own buttons. */
export const HEADER_INSET = 0;
