import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const { Navigator, Screen } = createNativeStackNavigator();
