import { fireEvent, screen } from '@testing-library/react-native';
import { goBack, navigate, openApp, pressId, routeNames, settle } from '../../testing/app';
import { standIn } from '../../testing/standIn';

let answer;

beforeEach(async () => {
  const ana = await standIn.household({ meters: [{ months: 3, linked: false }] });
  await openApp(ana);
  await pressId('tile-linkMeter');
  fireEvent.changeText(screen.getByTestId('link-code'), ana.meters[0].code);
  fireEvent.changeText(screen.getByTestId('link-customer-number'), ana.customer.number);
  answer = standIn.hold(({ url }) => url === '/meters/link');
  await pressId('link-submit');
});

test('a slow link takes nobody off the screen that they have moved on to', async () => {
  await goBack();
  await navigate('Settings');

  answer.release();
  await settle();

  expect(routeNames()).toEqual(['Home', 'Settings']);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Meter linked/);
});

test('after a lost answer, "Already linked" comes with the meter on Home', async () => {
  answer.lose();
  await settle();

  await pressId('link-submit');

  expect(screen.getByTestId('form-failure')).toHaveTextContent('Already linked');
  await goBack();
  expect(screen.getByTestId('meter-card')).toBeOnTheScreen();
});
