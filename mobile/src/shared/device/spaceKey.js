/** A phone with a keyboard presses any control by itself. */
export const pressOnSpace = () => undefined;
