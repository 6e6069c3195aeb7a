import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMonths, monthOf } from '@utility-account/rules/calendar.js';
import { formatMonth } from '@utility-account/rules/format.js';
import { selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigate, openApp, pressId, pressText, restartApp, settle } from '../../../testing/app';
import { standIn } from '../../../testing/standIn';
import { refreshProfile } from '../../shared/profiles/refresh';
import { today } from '../../shared/today';
import { pathOf } from './chart/shapes';
import { MonthPanel } from './months/MonthPanel';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('./chart/shapes', () => {
  const shapes = jest.requireActual('./chart/shapes');
  return { ...shapes, pathOf: jest.fn(shapes.pathOf) };
});
jest.mock('./months/MonthPanel', () => {
  const { MonthPanel: Panel } = jest.requireActual('./months/MonthPanel');
  return { MonthPanel: jest.fn((props) => <Panel {...props} />) };
});

const ago = (months) => addMonths(monthOf(today()), -months);
const named = (months) => formatMonth(ago(months), 'en');
const used = (months, quantity, more) => ({ month: ago(months), quantity, ...more });
const text = (id) => expect(screen.getByTestId(id));

async function openMeter(wanted) {
  const household = await standIn.household({ meters: [wanted] });
  const params = { meterId: household.meters[0].id };
  await openApp(household);
  await navigate('MeterDetail', params);
  return params;
}

test('a drag renders and ticks once for each month it enters, and redraws no bar', async () => {
  await openMeter({});
  const layout = { nativeEvent: { layout: { width: 240 } } };
  fireEvent(await screen.findByTestId('chart-scrubber'), 'layout', layout);
  await settle();
  [pathOf, MonthPanel, selectionAsync].forEach((spy) => spy.mockClear());

  const { onUpdate } = getByGestureTestId('chart-drag').handlers;
  for (let x = 49; x > -20; x--) act(() => void onUpdate({ x }));

  text('chosen-value').toHaveTextContent(named(24), { exact: false });
  expect(MonthPanel).toHaveBeenCalledTimes(5);
  expect(selectionAsync).toHaveBeenCalledTimes(5);
  expect(pathOf).not.toHaveBeenCalled();
});

test('a screen reader steps through months, and hears gaps, estimates and both years', async () => {
  await openMeter({
    kind: 'gas',
    consumption: [used(13, 0), used(3, 300, { quality: 'estimated' }), used(1, 40)],
  });
  const step = (actionName) =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  const hears = (words) => text('consumption-chart').toHaveAccessibilityValue({ text: words });

  text('consumption-summary').toHaveTextContent(/340.m³\W\+40.m³Over 1 comparable month/);
  step('increment');
  hears(`${named(1)}: 40\u00a0m³; ${named(13)}: 0\u00a0m³`);
  step('decrement');
  hears(`${named(2)}: no data; ${named(14)}: no data`);
  step('decrement');
  hears(/300.m³, estimated/);
  text('chart-legend').toHaveTextContent('EstimatedNo data');
  expect(screen.queryByTestId('show-cost')).toBeNull();
});

test('the comparison is remembered for the profile', async () => {
  const params = await openMeter({});
  await pressId('compare-toggle');

  await restartApp();
  await navigate('MeterDetail', params);

  text('compare-toggle').toBeChecked();
  text('chart-legend').toHaveTextContent('A year earlier');
});

test('one month of 0 is a chart, with a table that reaches the share sheet', async () => {
  const params = await openMeter({ kind: 'gas', code: '30200102', consumption: [used(1, 0)] });
  text('chosen-value').toHaveTextContent(/0.m³$/);

  await navigate('ConsumptionYears', params);
  text('year-total').toHaveTextContent(/0.m³Incomplete/);
  await navigate('ConsumptionTable', params);
  await pressText('Export CSV');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringContaining('consumption-30200102.csv'),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('a meter without entries reads "No consumption recorded"', async () => {
  await openMeter({ consumption: [] });

  expect(screen.getByText('No consumption recorded')).toBeOnTheScreen();
  expect(screen.queryByTestId('consumption-chart')).toBeNull();
});

test('All meters follows a refresh', async () => {
  const ana = await standIn.household({ meters: [{ bills: [{ paidCents: 0 }] }] });
  await openApp(ana);
  await navigate('AllMeters');
  await pressId('all-bills');
  const [{ id, amountCents }] = ana.meters[0].bills;
  expect(screen.getByTestId('bill-row')).not.toHaveTextContent(/Paid/);

  await standIn.changeRow('bills', id, { paidCents: amountCents });
  await act(() => refreshProfile(ana.user.id));
  await settle();

  expect(screen.getByTestId('bill-row')).toHaveTextContent(/Paid/);
});

test('All meters speaks of comparable months only where some are not', async () => {
  const year = (from, quantity) =>
    Array.from({ length: 12 }, (_, index) => used(from - index, quantity));
  const whole = { consumption: [...year(24, 100), ...year(12, 90)] };
  const patchy = { kind: 'gas', consumption: [used(13, 50), ...year(12, 40)] };
  await openApp(await standIn.household({ meters: [whole, patchy] }));
  await navigate('AllMeters');

  text('total-electricity').toHaveTextContent(/Against 1,200.kWh in the 12 months before/);
  text('total-gas').toHaveTextContent(/In comparable months: 40.m³ against 50.m³/);
});
