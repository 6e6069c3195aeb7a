import { modelName, osName } from 'expo-device';

/** For the list of signed-in devices. The name that its owner gave the phone stays private. */
export const deviceName = () => [modelName, osName].filter(Boolean).join(' • ');
