import { act, screen } from '@testing-library/react-native';
import { openApp, restartApp, routeNames, settle } from '../../../testing/app';
import { people, rendered, snapshotOf } from '../../../testing/profiles';
import { standIn } from '../../../testing/standIn';
import { addProfile } from './enter';
import { refreshProfile } from './refresh';
import { findProfile } from './store';

let ana, mama, ivo;
beforeEach(async () => {
  [ana, mama, ivo] = await people('Ana', 'Mama', 'Ivo');
});

describe('a refused token', () => {
  test('sends that profile alone to Sign in, and someone else signing in there inherits nothing', async () => {
    await openApp(ana, mama);
    await standIn.endSession(ana);

    await restartApp();

    expect(routeNames()).toEqual(['SignIn']);
    expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue(ana.email);
    expect(findProfile(mama.user.id).status).toBe('signedIn');

    const answer = standIn.hold(snapshotOf(ivo));
    await act(() => addProfile(ivo));
    await settle();
    expect(rendered()).not.toContain(ana.address);
    answer.release();
  });

  test('changes nothing when it comes late, for an old token', async () => {
    await openApp(ana);
    await standIn.endSession(ana);
    const refusal = standIn.hold(snapshotOf(ana));
    const refreshing = refreshProfile(ana.user.id).catch((error) => error.status);
    await refusal.arrived;
    await act(async () => addProfile(await standIn.signIn(ana)));

    refusal.release();

    expect(await refreshing).toBe(401);
    await settle();
    expect([findProfile(ana.user.id).status, routeNames()]).toEqual(['signedIn', ['Home']]);
  });

  test.each(['serverError', 'unreachable'])('is not what %s means', async (mode) => {
    await openApp(ana);
    standIn.fail(mode);

    await expect(refreshProfile(ana.user.id)).rejects.toThrow();

    expect(findProfile(ana.user.id).status).toBe('signedIn');
  });

  test('on one phone leaves the same user signed in on another', async () => {
    const otherPhone = await standIn.signIn(ana);
    await openApp(ana);

    await standIn.endSession(otherPhone);
    await restartApp();

    expect(routeNames()).toEqual(['Home']);
  });
});
