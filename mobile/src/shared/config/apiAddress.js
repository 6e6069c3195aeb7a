import Constants from 'expo-constants';

const DEMO_PORT = 3000;

/** A release must name its server, over HTTPS. Development defaults to the machine running Expo. */
export function chooseApiAddress({ configured, isDevelopment, expoHost }) {
  if (configured?.startsWith('https://') || (configured && isDevelopment)) {
    return `${configured.replace(/\/$/, '')}/api`;
  }
  if (isDevelopment) return `http://${expoHost?.split(':')[0] ?? 'localhost'}:${DEMO_PORT}/api`;
  throw new Error('A release build needs EXPO_PUBLIC_API_URL, starting with https://');
}

export const API_ADDRESS = chooseApiAddress({
  configured: process.env.EXPO_PUBLIC_API_URL,
  isDevelopment: __DEV__,
  expoHost: Constants.expoConfig?.hostUri,
});
