/** An `onKeyDown` for a switch, tab or radio button: react-native-web gives Space to buttons only. */
export function pressOnSpace({ role = 'button', disabled, onPress }) {
  if (role === 'button' || role === 'link' || disabled) return undefined;
  return (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
}
