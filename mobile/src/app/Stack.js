import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ProfileButton } from '../entities/profile/ProfileButton';
import { HeaderActions } from '../features/home/HeaderActions';
import { screenNamed } from './loadScreen';
import { OPEN_ROUTES, PROFILE_ROUTES } from './routes';

const { Navigator, Screen } = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: '',
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: 'System', fontSize: 17, fontWeight: '600' },
  headerBackButtonDisplayMode: 'minimal',
};
const WITH_PROFILE = { headerRight: () => <ProfileButton /> };
const HOME = {
  headerTitle: () => null,
  headerLeft: () => <ProfileButton withName />,
  headerRight: () => <HeaderActions />,
};

const screen = (name, options) => (
  <Screen key={name} name={name} getComponent={() => screenNamed(name)} options={options} />
);

export function Stack({ isSignedIn }) {
  return (
    <Navigator screenOptions={SCREEN_OPTIONS}>
      {isSignedIn &&
        PROFILE_ROUTES.map((name) => screen(name, name === 'Home' ? HOME : WITH_PROFILE))}
      {OPEN_ROUTES.map((name) => screen(name))}
    </Navigator>
  );
}
