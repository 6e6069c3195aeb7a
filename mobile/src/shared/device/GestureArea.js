// On Android a gesture can hold off only the scroll views that are inside this root.
export { GestureHandlerRootView as GestureArea } from 'react-native-gesture-handler';
