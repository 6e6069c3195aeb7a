export function holdSplash() {}
export function releaseSplash() {}
