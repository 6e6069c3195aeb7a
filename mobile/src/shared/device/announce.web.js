/** A browser's screen reader already reads what appears with the role `alert`. */
export function announce() {}
