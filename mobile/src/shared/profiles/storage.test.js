import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import {
  navigate,
  openApp,
  pressId,
  pressText,
  restartApp,
  routeNames,
  setOnline,
  settle,
} from '../../../testing/app';
import { phone, secureStore } from '../../../testing/phone';
import {
  people,
  plainStorage,
  rendered,
  secureStorage,
  snapshotOf,
} from '../../../testing/profiles';
import { standIn } from '../../../testing/standIn';
import { createClient } from '../api/client';
import { shareFile } from '../device/files';
import { fitSnapshot } from './budget';
import { addProfile } from './enter';
import { removeProfile } from './leave';
import { refreshProfile } from './refresh';
import { storedProfiles } from './store';

const clientWith = (token) => createClient({ readToken: () => token });
const saveBill = ({ user }) => shareFile(user.id, { name: 'bill.pdf', content: 'pdf' });

let ana, mama;
beforeEach(async () => {
  [ana, mama] = await people('Ana', 'Mama');
});

test('the token is only in secure storage, and the whole OIB is nowhere', async () => {
  await openApp(ana);

  expect(secureStorage()).toContain(ana.token);
  expect(await plainStorage()).toContain(ana.address);
  for (const secret of [ana.token, ana.endSecret, ana.oib]) {
    expect(await plainStorage()).not.toContain(secret);
  }
  expect(secureStorage()).not.toContain(ana.oib);
});

describe('leaving', () => {
  test('signing out offline wipes the data, keeps the row, and tells the server later', async () => {
    await openApp(ana, mama);
    await setOnline(false);
    await navigate('ManageProfile', { userId: ana.user.id });

    await pressId('sign-out');
    await pressId('dialog-confirm');

    expect(routeNames()).toEqual(['Profiles']);
    expect(screen.getAllByTestId('profile-row')[0]).toHaveTextContent(/Ana Testić.*Sign in again/);
    expect(secureStorage()).not.toContain(ana.token);
    expect(await plainStorage()).not.toContain(ana.address);

    await setOnline(true);
    await expect(clientWith(ana.token).get('/snapshot')).rejects.toMatchObject({ status: 401 });
    expect(secureStorage()).not.toContain(ana.endSecret);
  });

  test('removal leaves nothing, though an answer is on its way, and others keep theirs', async () => {
    await openApp(ana, mama);
    await Promise.all([ana, mama].map(saveBill));
    await standIn.changeRow('meteringPoints', ana.meters[0].meteringPointId, { address: 'Late 1' });
    const answer = standIn.hold(snapshotOf(ana));
    const refreshing = refreshProfile(ana.user.id);
    await answer.arrived;

    await act(() => removeProfile(ana.user.id));
    await act(() => (answer.release(), refreshing));
    await settle();

    const everything = [await plainStorage(), secureStorage(), ...phone.files.keys()].join();
    expect(everything).not.toMatch(new RegExp(`${ana.user.id}|${ana.token}|Late 1`));
    for (const kept of [mama.address, mama.token, `${mama.user.id}/bill.pdf`]) {
      expect(everything).toContain(kept);
    }
  });

  test('one failing step does not stop the others, and with no profile left comes the welcome', async () => {
    await openApp(ana);
    await saveBill(ana);
    secureStore.deleteItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));

    await act(() => removeProfile(ana.user.id));
    await settle();

    expect(await plainStorage()).not.toContain(ana.user.id);
    expect([phone.files.size, routeNames()]).toEqual([0, ['SignIn']]);
  });
});

describe('damage', () => {
  test.each(['{"cut of', '7', '{}'])('an entry that reads %s is fetched anew', async (text) => {
    await openApp(ana, mama);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(ana.user.id));
    const damaged = keys.filter((key) => !key.endsWith('summary') && key.startsWith('cache'));
    await AsyncStorage.multiSet(damaged.map((key) => [key, text]));

    await restartApp();
    await navigate('MeterDetail', { meterId: ana.meters[0].id, tab: 'bills' });

    expect(rendered()).toContain(ana.address);
    expect(screen.getByTestId('bill-row')).toBeOnTheScreen();
  });

  test('that makes a screen fail costs only the cache', async () => {
    await openApp(ana, mama);
    await AsyncStorage.setItem(`cache.1.${ana.user.id}.home`, '{"meters":[7]}');
    const reported = jest.spyOn(console, 'error').mockImplementation(() => {});

    await restartApp();
    reported.mockRestore();

    expect(routeNames()).toEqual(['Profiles']);
    await pressText(ana.fullName);
    expect(rendered()).toContain(ana.address);
  });

  test("to a profile's own row costs neither its session nor another profile", async () => {
    await openApp(ana, mama);
    await AsyncStorage.setItem(`profile.1.${ana.user.id}`, '{"cut of');

    await restartApp();

    expect(storedProfiles()).toMatchObject([
      { displayName: mama.fullName, status: 'signedIn' },
      { displayName: ana.fullName, status: 'signedIn' },
    ]);
  });

  test('a full disk costs only the cache', async () => {
    await openApp(mama);
    const write = AsyncStorage.multiSet.getMockImplementation();
    AsyncStorage.multiSet.mockImplementation(async (pairs) => {
      if (pairs[0][0].startsWith('cache')) throw new Error('database or disk is full');
      return write(pairs);
    });

    await act(() => addProfile(ana));
    await restartApp();
    AsyncStorage.multiSet.mockImplementation(write);

    expect(rendered()).toContain(ana.address);
    expect(await plainStorage(mama.user.id)).toContain(mama.address);
  });
});

test('over its allowance, a cache keeps open bills and the last 36 months first', async () => {
  const bills = [...Array(35).fill({}), { paidCents: 0 }];
  const { token } = await standIn.household({ meters: Array(4).fill({ months: 60, bills }) });
  const { data } = await clientWith(token).get('/snapshot');
  const whole = fitSnapshot(data, Infinity);

  const { texts, size, isWhole } = fitSnapshot(data, whole.size * 0.3);

  expect([whole.isWhole, isWhole]).toEqual([true, false]);
  expect(size).toBeLessThanOrEqual(whole.size * 0.3);
  const details = texts.slice(2).map(([, text]) => JSON.parse(text));
  expect(details).toHaveLength(4);
  for (const { consumption, bills: kept, hasOlderBills } of details) {
    expect([consumption.entries.length, kept.at(-1).status, hasOlderBills]).toEqual([
      36,
      'overdue',
      true,
    ]);
  }
});
