/**
 * A drawn Svg as a base64 PNG, at the size that it has on screen. Given another size, iOS would
 * enlarge the canvas but not the drawing.
 */
export const pictureOf = (svg) => new Promise((resolve) => svg.toDataURL(resolve));
