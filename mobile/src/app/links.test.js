import { act, screen } from '@testing-library/react-native';
import { openApp, restartApp, routeNames, settle } from '../../testing/app';
import { phone } from '../../testing/phone';
import { people } from '../../testing/profiles';
import { standIn } from '../../testing/standIn';
import { addProfile } from '../shared/profiles/enter';
import { removeProfile, signOut } from '../shared/profiles/leave';
import { currentStage } from '../shared/profiles/store';

let ana, mama;
beforeEach(async () => {
  [ana, mama] = await people('Ana', 'Mama');
});

describe('a link', () => {
  const billOf = ({ user, meters: [meter] }) =>
    `utilityaccount://profiles/${user.id}/meters/${meter.id}/bills/${meter.bills[0].id}`;
  const open = (url) => (phone.openUrl(url), settle());

  test('switches profile first, from a warm or a cold start', async () => {
    await openApp(ana, mama);
    await open(billOf(mama));
    expect([currentStage().userId, routeNames()]).toEqual([mama.user.id, ['Home', 'BillDetail']]);

    phone.launchUrl = billOf(ana);
    await restartApp();
    expect([currentStage().userId, routeNames()]).toEqual([ana.user.id, ['Home', 'BillDetail']]);
  });

  test('for a signed-out profile goes on after signing in', async () => {
    await openApp(ana, mama);
    await act(() => signOut(mama.user.id));

    await open(billOf(mama));
    expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue(mama.email);
    await act(async () => addProfile(await standIn.signIn(mama)));
    await settle();

    expect([currentStage().userId, routeNames()]).toEqual([mama.user.id, ['Home', 'BillDetail']]);
  });

  test('for a removed profile says so', async () => {
    await openApp(ana, mama);
    await act(() => removeProfile(mama.user.id));

    await open(billOf(mama));

    expect(screen.getByText(/not on this phone/)).toBeOnTheScreen();
  });
});
