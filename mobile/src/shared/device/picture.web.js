/** A browser would draw in CSS pixels, too few for a scanner, so it is given a `size`. */
export const pictureOf = (svg, size) => new Promise((resolve) => svg.toDataURL(resolve, size));
