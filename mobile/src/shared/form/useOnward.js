import { useNavigation } from '@react-navigation/native';

/** Navigation for after an answer. Someone who has left the screen meanwhile stays where they are. */
export function useOnward() {
  const navigation = useNavigation();
  const ifStillHere =
    (move) =>
    (...where) =>
      void (navigation.isFocused() && navigation[move](...where));
  return {
    navigate: ifStillHere('navigate'),
    popTo: ifStillHere('popTo'),
    goBack: ifStillHere('goBack'),
  };
}
