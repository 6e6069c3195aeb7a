import Ionicons from '@expo/vector-icons/Ionicons';

/** A phone does not draw a text again when its font arrives, so the first screen waits for this. */
export const loadIconFont = () => Ionicons.loadFont();
