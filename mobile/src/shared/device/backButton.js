/** React Navigation already follows Android's back button and iOS's swipe. */
export function followBackButton() {}
