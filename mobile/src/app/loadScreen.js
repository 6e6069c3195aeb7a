import { screens } from './screens';

export const screenNamed = (name) => screens[name]();

/** On a phone, every screen is in the one bundle. */
export async function fetchScreens() {}
