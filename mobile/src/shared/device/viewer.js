/** The share sheet of iOS previews a document itself, so nothing else is tried first. */
export const viewFile = async () => false;
