// A closed page does no work.

export function defineBackgroundTask() {}

export async function enableBackgroundTask() {}
