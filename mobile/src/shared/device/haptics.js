import { selectionAsync } from 'expo-haptics';

/** The light click of a picker. A phone that cannot make it goes without. */
export const tick = () => void selectionAsync().catch(() => {});
