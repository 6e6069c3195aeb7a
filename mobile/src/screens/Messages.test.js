import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import {
  goBack,
  navigate,
  openApp,
  pressId,
  restartApp,
  setOnline,
  settle,
} from '../../testing/app';
import { standIn } from '../../testing/standIn';
import { changeUnsentReads, unsentReadsOf } from '../entities/message/reads';
import { findProfile, summaryOf } from '../shared/profiles/store';

let ana;
beforeEach(async () => {
  ana = await standIn.household();
  const text = { en: 'Works in your street', hr: 'Radovi u Vašoj ulici' };
  await standIn.sendMessages([{ userId: ana.user.id, kind: 'notice', title: text, body: text }]);
  await openApp(ana);
});

test('a message opened offline is read from then on, and the server is told once', async () => {
  const told = () => standIn.calls.filter(({ method }) => method === 'PATCH').length;
  await setOnline(false);
  await pressId('open-messages');
  expect(screen.getByTestId('message-row')).toHaveTextContent(/Unread/);

  await pressId('message-row');
  await goBack();
  expect(screen.getByTestId('message-row')).not.toHaveTextContent(/Unread/);
  await goBack();
  expect([screen.getByTestId('open-messages').props.accessibilityLabel, told()]).toEqual([
    'Messages',
    0,
  ]);

  standIn.fail(null);
  await restartApp();
  await restartApp();
  expect([screen.getByTestId('open-messages').props.accessibilityLabel, told()]).toEqual([
    'Messages',
    1,
  ]);
});

test('a read message that has since left the inbox holds up no other', async () => {
  await act(() => changeUnsentReads(ana.user.id, () => [crypto.randomUUID()]));

  await pressId('open-messages');
  await pressId('message-row');
  await settle();

  expect([summaryOf(ana.user.id).unreadMessages, unsentReadsOf(findProfile(ana.user.id))]).toEqual([
    0,
    [],
  ]);
});

test('after a start, neither the inbox nor a meter waits for storage', async () => {
  await restartApp();
  AsyncStorage.getItem.mockClear();

  await pressId('meter-card');
  await navigate('Messages');

  expect(screen.getByTestId('message-row')).toBeOnTheScreen();
  expect(AsyncStorage.getItem.mock.calls).toEqual([]);
});
