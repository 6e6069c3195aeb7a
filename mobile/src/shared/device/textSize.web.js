/** A browser zooms the whole page, not its text alone. */
export const isTextLarge = () => false;
