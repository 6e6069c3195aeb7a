import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  goBack,
  navigate,
  openApp,
  pressId,
  restartApp,
  routeNames,
  settle,
} from '../../testing/app';
import { phone } from '../../testing/phone';
import { standIn } from '../../testing/standIn';
import { navigationRef } from '../shared/profiles/stage';

jest.mock('expo-device', () => ({ modelName: 'Pixel 9', osName: 'Android' }));

const PASSWORD = 'tri zelene kruške';

const field = (id) => screen.getByTestId(id);
const callsTo = (path) => standIn.calls.filter(({ url }) => url === path);

async function type(values) {
  for (const [id, text] of Object.entries(values)) fireEvent.changeText(field(id), text);
  await settle();
}

const fillRegister = (email) =>
  type({
    'register-name': 'Marija Kovač',
    'register-oib': '12345678903',
    'register-email': email,
    'register-password': PASSWORD,
  });

test('the first error is announced, and neither going back nor a failure loses anything', async () => {
  await openApp();
  await pressId('register');
  await type({ 'register-name': 'Marija Kovač', 'register-oib': '12345678901' });
  expect(screen.getByText(/check digit is wrong/)).toBeOnTheScreen();
  await pressId('register-submit');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/check digit is wrong/),
  );

  await fillRegister('marija@gmial.com');
  await pressId('email-suggestion');
  standIn.fail('serverError');
  await pressId('register-submit');
  expect(field('register-submit')).toHaveTextContent('Try again');
  await goBack();
  await pressId('register');
  expect(field('register-email')).toHaveDisplayValue('marija@gmail.com');
  expect(field('register-password')).toHaveDisplayValue(PASSWORD);
});

test('a double tap registers once, and a killed app reopens on the code, with no password', async () => {
  const email = `marija.${Math.random()}@example.com`;
  await openApp();
  await pressId('register');
  await fillRegister(email);
  fireEvent.press(field('register-submit'));
  await pressId('register-submit');
  expect(callsTo('/auth/register')).toHaveLength(1);

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const kept = JSON.stringify([stored, [...phone.secrets], navigationRef.getRootState()]);
  expect(kept).toContain(email);
  expect(kept).not.toMatch(/zelene|12345678903/);

  await restartApp();
  expect(field('code-address')).toHaveTextContent(email);
  expect(field('code')).toHaveProp('autoComplete', 'one-time-code');
  await type({ code: '12345' });
  expect(callsTo('/auth/verify')).toHaveLength(0);
  await type({ code: '123 456' });
  expect(callsTo('/auth/verify')).toHaveLength(1);

  await goBack();
  await restartApp();
  expect(routeNames()).toEqual(['SignIn']);
});

test("a stored profile's address is refused at once for a plus address, and adding is cancelled", async () => {
  const ana = await standIn.household({ meters: [] });
  await openApp(ana);
  await pressId('profile-button');
  await pressId('add-profile');
  await pressId('register');
  await fillRegister(ana.email.toUpperCase());
  expect(screen.getByText(/Ana Horvat already uses this address/)).toBeOnTheScreen();
  await pressId('register-submit');
  expect(callsTo('/auth/register')).toEqual([]);

  await pressId('plus-address');
  await pressId('register-submit');
  expect(field('code-address')).toHaveTextContent(ana.email.replace('@', '+marija@'));
  expect(callsTo('/auth/register')[0].token).toBeUndefined();

  await pressId('sign-in-instead');
  await pressId('sign-in-cancel');
  expect(routeNames()).toEqual(['Home', 'Profiles']);
});

test('an expired profile finds its e-mail filled, the switcher near, and its phone named', async () => {
  const ana = await standIn.household({ meters: [] });
  await openApp(ana);
  await standIn.endSession(ana);
  await restartApp();
  expect(screen.getByText('The session of Ana Horvat has ended.')).toBeOnTheScreen();
  expect(field('sign-in-email')).toHaveDisplayValue(ana.email);
  expect(screen.queryByText('Create account')).toBeNull();
  await pressId('switch-profile');
  expect(field('profile-row')).toBeOnTheScreen();
  await goBack();

  await type({ 'sign-in-password': ana.password });
  await pressId('sign-in-submit');
  await navigate('Devices');
  expect(field('device-row')).toHaveTextContent(/Pixel 9 • Android.*This device/);
});
