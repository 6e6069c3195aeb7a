import { AccessibilityInfo } from 'react-native';

export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
