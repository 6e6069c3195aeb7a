import { streetOf } from '../entities/meter/describe';
import { useHome } from '../entities/meter/hooks';
import { ProfileButton } from '../entities/profile/ProfileButton';
import { HeaderActions } from '../features/home/HeaderActions';
import { useLanguage } from '../shared/i18n/language';
import { screenNamed } from './loadScreen';
import { Navigator, Screen } from './navigator';
import { OPEN_ROUTES, PROFILE_ROUTES } from './routes';

const TITLES = { ...PROFILE_ROUTES, ...OPEN_ROUTES };
const SHARED_OPTIONS = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: 'System', fontSize: 17, fontWeight: '600' },
  headerBackButtonDisplayMode: 'minimal',
  // From iOS 26 a swipe anywhere goes back, which would take drags across the chart.
  fullScreenGestureEnabled: false,
};
const WITH_PROFILE = { headerRight: () => <ProfileButton /> };
const HOME = { headerLeft: () => <ProfileButton withName />, headerRight: () => <HeaderActions /> };

const screen = (name, options) => (
  <Screen key={name} name={name} getComponent={() => screenNamed(name)} options={options} />
);

// Made once, since a screen whose element is new renders again.
const OPEN_SCREENS = Object.keys(OPEN_ROUTES).map((name) => screen(name));
const PROFILE_SCREENS = Object.keys(PROFILE_ROUTES).map((name) =>
  screen(name, name === 'Home' ? HOME : WITH_PROFILE),
);

/** Titles are given here, since one that a screen sets itself costs a second render of the stack. */
export function Stack({ meters = [], children }) {
  const language = useLanguage();
  const optionsOf = ({ route: { name, params } }) => {
    const meter = name === 'MeterDetail' && meters.find(({ id }) => id === params.meterId);
    return { ...SHARED_OPTIONS, title: meter ? streetOf(meter) : TITLES[name][language] };
  };
  return (
    <Navigator screenOptions={optionsOf}>
      {children}
      {OPEN_SCREENS}
    </Navigator>
  );
}

export const ProfileStack = () => <Stack meters={useHome().data?.meters}>{PROFILE_SCREENS}</Stack>;
