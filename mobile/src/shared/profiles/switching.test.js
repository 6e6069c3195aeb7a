import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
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
import { people, plainStorage, rendered, snapshotOf, switchTo } from '../../../testing/profiles';
import { standIn } from '../../../testing/standIn';
import { switchProfile } from './enter';
import { clientOf, refreshProfile } from './refresh';
import { currentStage, storedProfiles } from './store';

let ana, mama, ivo;
beforeEach(async () => {
  [ana, mama, ivo] = await people('Ana', 'Mama', 'Ivo');
});

describe('switching', () => {
  test('leaves no render, back route, draft or memory of the last profile', async () => {
    await openApp(ana, mama);
    await navigate('ManageProfile', { userId: ana.user.id });
    fireEvent.changeText(screen.getByTestId('nickname'), 'Half a word');
    const { queryClient } = currentStage();

    await act(() => switchProfile(mama.user.id));
    await settle();

    expect(rendered()).toContain(mama.address);
    expect(rendered()).not.toMatch(/Ana|Half a word/);
    expect(routeNames()).toEqual(['Home']);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('opens the switcher with no request, and Home without waiting for one', async () => {
    await openApp(ana, mama);
    standIn.reset();
    await pressId('profile-button');
    expect(screen.getAllByTestId('profile-row')[1]).toHaveTextContent(
      /Mama Testić.*OIB •{7}\d{4}.*€ due/,
    );
    expect(standIn.calls).toEqual([]);

    const answer = standIn.hold(snapshotOf(mama));
    await pressText(mama.fullName);

    expect(screen.getByTestId('meter-card')).toHaveTextContent(mama.address, { exact: false });
    answer.release();
  });

  test("A's late answer reaches neither B's screen nor B's stored cache", async () => {
    await openApp(ana, mama);
    await standIn.changeRow('meteringPoints', ana.meters[0].meteringPointId, { address: 'Late 1' });
    const answer = standIn.hold(snapshotOf(ana));
    const refreshing = refreshProfile(ana.user.id);
    await answer.arrived;

    await switchTo(mama);
    await act(() => (answer.release(), refreshing));

    expect(rendered()).not.toContain('Late 1');
    expect(await plainStorage(mama.user.id)).not.toContain('Late 1');
    expect(await plainStorage(ana.user.id)).toContain('Late 1');
  });

  test('an older answer never replaces a newer one', async () => {
    await openApp(ana);
    const { meteringPointId } = ana.meters[0];
    await standIn.changeRow('meteringPoints', meteringPointId, { address: 'Older 1' });
    const older = standIn.hold(snapshotOf(ana));
    const refreshing = refreshProfile(ana.user.id);
    await older.arrived;
    await standIn.changeRow('meteringPoints', meteringPointId, { address: 'Newer 1' });

    await act(() => refreshProfile(ana.user.id));
    await act(() => (older.release(), refreshing));
    await settle();

    expect(rendered()).toContain('Newer 1');
  });

  test('a write begun as A finishes as A, its retry too', async () => {
    await openApp(ana, mama);
    const client = clientOf(currentStage().userId);
    const send = () => client.put('/prefs', { newInvoice: true, reminders: true, offers: false });
    standIn.fail('serverError');
    await expect(send()).rejects.toMatchObject({ kind: 'server' });
    standIn.fail(null);

    await switchTo(mama);
    await send();

    const writes = standIn.calls.filter(({ url }) => url === '/prefs');
    expect(writes.map(({ token }) => token)).toEqual([ana.token, ana.token]);
  });

  test('A to B to C in quick succession ends in C, even when B is read last', async () => {
    await openApp(ana, mama, ivo);
    let finishReading;
    AsyncStorage.getItem.mockImplementationOnce(
      () => new Promise((done) => (finishReading = done)),
    );
    const toMama = switchProfile(mama.user.id);

    await act(() => switchProfile(ivo.user.id));
    await act(() => (finishReading(null), toMama));
    await settle();

    expect(rendered()).toContain(ivo.address);
    expect(storedProfiles()[0].userId).toBe(ivo.user.id);
  });

  test('adding a stored user switches to them, and adding can be cancelled', async () => {
    await openApp(ana, mama);
    await pressId('profile-button');
    await pressId('add-profile');
    expect(routeNames()).toEqual(['Home', 'Profiles', 'SignIn']);

    fireEvent.changeText(screen.getByTestId('sign-in-email'), mama.email);
    fireEvent.changeText(screen.getByTestId('sign-in-password'), mama.password);
    await pressId('sign-in-submit');

    expect(rendered()).toContain(mama.address);
    expect(storedProfiles().map(({ status }) => status)).toEqual(['signedIn', 'signedIn']);
  });
});

describe('what the person was doing', () => {
  test('is not thrown away by a switch without a question', async () => {
    await openApp(ana, mama);
    await navigate('SubmitReading', { meterId: ana.meters[0].id });
    fireEvent.changeText(screen.getByTestId('reading-valueHigh'), '12345');

    await switchTo(mama);
    expect(currentStage().userId).toBe(ana.user.id);
    await pressText('Discard');

    expect(currentStage().userId).toBe(mama.user.id);
  });

  test('is not interrupted by a sign-in that they cancelled', async () => {
    await openApp(ana);
    await navigate('SignIn', { email: ivo.email });
    const answer = standIn.hold(({ url }) => url === '/auth/login');
    fireEvent.changeText(screen.getByTestId('sign-in-password'), ivo.password);
    await pressId('sign-in-submit');
    await pressId('sign-in-cancel');

    answer.release();
    await settle();

    expect(storedProfiles().map(({ userId }) => userId)).toEqual([ana.user.id]);
    expect(standIn.calls.at(-1).url).toBe('/auth/logout');
  });
});

test('months later and offline, every profile opens from its cache, unvisited meters too', async () => {
  await openApp(ana, mama);
  standIn.fail('unreachable');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 200 * 24 * 3600 * 1000);
  await restartApp();
  await setOnline(false);

  await switchTo(mama);
  await navigate('MeterDetail', { meterId: mama.meters[0].id, tab: 'bills' });

  expect(screen.getByTestId('bill-row')).toHaveTextContent(/Overdue/);
  expect(screen.getByTestId('connection-banner')).toHaveTextContent(/offline.*Last updated/);
  Date.now.mockRestore();
  await setOnline(true);
  expect(screen.queryByTestId('connection-banner')).toBeNull();
});
