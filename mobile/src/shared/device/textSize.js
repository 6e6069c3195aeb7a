import { PixelRatio } from 'react-native';

/** Past this, a row's words need the room of its icon, or they break midway. */
export const isTextLarge = () => PixelRatio.getFontScale() > 1.5;
