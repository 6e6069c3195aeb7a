import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash image up until the stored profile is read, so that Sign in never flashes. */
export const holdSplash = () => SplashScreen.preventAutoHideAsync();
export const releaseSplash = () => SplashScreen.hide();
