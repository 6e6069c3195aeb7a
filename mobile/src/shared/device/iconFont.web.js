import Ionicons from '@expo/vector-icons/Ionicons';

/** A browser fetches the font when it is first shown, and draws the icons again. */
export async function loadIconFont() {
  for (const [family, url] of Object.entries(Ionicons.font)) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'block' }));
  }
}
