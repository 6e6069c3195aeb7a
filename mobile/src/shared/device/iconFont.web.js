import url from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

export const ICON_FONT = 'ionicons';

/** A browser fetches the font when it is first shown, and draws the icons again. */
export async function loadIconFont() {
  document.fonts.add(new FontFace(ICON_FONT, `url("${url}")`, { display: 'block' }));
}
