import file from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { loadAsync } from 'expo-font';

export const ICON_FONT = 'ionicons';

/** A phone does not draw a text again when its font arrives, so the first screen waits for this. */
export const loadIconFont = () => loadAsync(ICON_FONT, file);
