/** A browser parts drags from scrolling by `touch-action`, so the library can load later. */
export const GestureArea = ({ children }) => children;
