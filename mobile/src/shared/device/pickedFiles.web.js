export const sizeOfPicked = ({ file }) => file.size;

export const formPartOf = ({ file }) => file;

export const discardPicked = ({ uri }) => URL.revokeObjectURL(uri);

/** A browser makes no copies. */
export async function discardAllPicked() {}
