import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '@utility-account/rules/calendar.js';
import { openApp, pressText, restartApp } from '../../testing/app';
import { standIn } from '../../testing/standIn';
import { today } from '../shared/today';

const due = (amountCents, paidCents, days) => ({
  amountCents,
  paidCents,
  dueDate: addDays(today(), days),
});

test('Home shows a card for each active meter, and the debt of all, from one request', async () => {
  await openApp(
    await standIn.household({
      meters: [
        { bills: [due(8000, 3000, 5), due(4640, 0, -5)] },
        { kind: 'gas' },
        { endDate: '2024-03-31', address: 'Stara 1' },
      ],
    }),
  );

  expect(screen.getAllByTestId('meter-card')).toHaveLength(2);
  expect(screen.getByTestId('total-debt')).toHaveTextContent('96.40 €');
  expect(screen.getByText('46.40 € is overdue')).toBeOnTheScreen();
  expect(screen.getByText('Partial')).toBeOnTheScreen();
  expect(standIn.calls.filter(({ token }) => token).map(({ url }) => url)).toEqual(['/snapshot']);

  expect(screen.queryByText('Stara 1')).toBeNull();
  fireEvent.press(screen.getByText('Inactive contracts (1)'));
  expect(screen.getByText('Stara 1')).toBeOnTheScreen();
});

test('inactive contracts are unfolded when they are all there is', async () => {
  await openApp(await standIn.household({ meters: [{ endDate: '2024-03-31' }] }));

  expect(screen.getByTestId('inactive-card')).toHaveTextContent(/Ended 31.Mar.2024/);
});

test('without meters, Home offers to link one', async () => {
  await openApp(await standIn.household({ meters: [] }));

  expect(screen.getByText('No meters yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link meter' })).toBeOnTheScreen();
});

test.each([
  ['unreachable', 'The server cannot be reached.'],
  ['serverError', 'Something went wrong on our side.'],
  ['refused', 'The server refuses this'],
])('a call that is %s keeps the cached data and offers a retry', async (mode, message) => {
  await openApp(await standIn.household());
  standIn.fail(mode);

  await restartApp();

  expect(screen.getByTestId('meter-card')).toBeOnTheScreen();
  expect(screen.getByTestId('connection-banner')).toHaveTextContent(
    new RegExp(`${message}Last updated`),
  );
  standIn.fail(null);
  await pressText('Try again');
  expect(screen.queryByTestId('connection-banner')).toBeNull();
});

test('with nothing cached, a failure fills the screen and can be retried', async () => {
  const ana = await standIn.household();
  standIn.fail('serverError');
  await openApp(ana);

  standIn.fail(null);
  await pressText('Try again');

  expect(screen.getByTestId('meter-card')).toBeOnTheScreen();
});
