import { useNavigation } from '@react-navigation/native';
import { addProfile } from './enter';
import { queueFarewell, sendFarewells } from './farewells';
import { useStage } from './hooks';
import { currentStage } from './store';
import { inTurn } from './turns';

/** `addProfile` for a form. A session that arrives after the person has cancelled is ended. */
export function useAddProfile() {
  const navigation = useNavigation();
  const stage = useStage();
  return (session, above) =>
    currentStage() === stage && navigation.isFocused()
      ? addProfile(session, above)
      : inTurn(() => queueFarewell(session)).then(sendFarewells);
}
