import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, zagrebInstant } from '@utility-account/rules/calendar.js';
import { setStringAsync } from 'expo-clipboard';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import {
  navigate,
  openApp,
  press,
  pressId,
  pressText,
  restartApp,
  routeNames,
  setOnline,
  settle,
} from '../../testing/app';
import { phone } from '../../testing/phone';
import { standIn } from '../../testing/standIn';
import { today } from '../shared/today';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

afterEach(() => jest.restoreAllMocks());

const open = (amountCents, paidCents, days) => ({
  amountCents,
  paidCents,
  dueDate: addDays(today(), days),
});

async function openMeter(wanted, tab) {
  const holder = await standIn.household({ meters: [wanted] });
  const [meter] = holder.meters;
  await openApp(holder);
  await navigate('MeterDetail', { meterId: meter.id, tab });
  return meter;
}

function lastShared() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return [
    uri.split('/').at(-1),
    mimeType,
    String.fromCharCode(...phone.files.get(uri).slice(1, 4)),
  ];
}

test('a bill opens its PDF after a failure, and its barcode is shared and copied offline', async () => {
  const { bills } = await openMeter({ bills: [open(8000, 3000, 5)] }, 'bills');
  expect(screen.getByTestId('bill-row')).toHaveTextContent(/80\.00.*Partial.*50\.00.€ left to pay/);
  await pressId('bill-row');

  standIn.fail('serverError');
  await pressText('View PDF');
  expect(screen.getByText('Something went wrong on our side.')).toBeOnTheScreen();
  standIn.fail(null);
  await pressText('Try again');
  expect(lastShared()).toEqual([`racun-${bills[0].number}.pdf`, 'application/pdf', 'PDF']);

  await setOnline(false);
  expect(screen.getByTestId('view-pdf')).toBeDisabled();
  await pressText('Pay with barcode');
  expect(screen.getByLabelText('Payment barcode for 50.00 €')).toBeOnTheScreen();
  NativeModules.RNSVGSvgViewModule.toDataURL = (view, size, answer) => answer(btoa('\x89PNG'));
  await pressText('Share barcode');
  expect(lastShared()).toEqual([`racun-${bills[0].number}.png`, 'image/png', 'PNG']);
  await press(screen.getByLabelText('Copy reference'));
  expect(setStringAsync).toHaveBeenLastCalledWith(bills[0].reference);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Reference copied/);
});

test("a PDF goes to Android's viewer if there is one, and to the share sheet on iOS", async () => {
  await openMeter({ bills: 1 }, 'bills');
  await pressId('bill-row');
  jest.clearAllMocks();
  startActivityAsync.mockResolvedValueOnce({});

  await pressText('View PDF');

  const viewing = [
    'android.intent.action.VIEW',
    { data: expect.stringMatching(/^content:.*pdf$/), type: 'application/pdf', flags: 1 },
  ];
  expect([startActivityAsync.mock.calls, shareAsync.mock.calls.length]).toEqual(
    Platform.select({ android: [[viewing], 0], ios: [[], 1] }),
  );
});

test('a cached bill turns overdue at midnight in Zagreb', async () => {
  const bill = open(4640, 0, 3);
  await openMeter({ bills: [bill] }, 'bills');
  await setOnline(false);
  const midnight = zagrebInstant(addDays(bill.dueDate, 1)).getTime();

  for (const [now, status] of [
    [midnight - 1, /Unpaid/],
    [midnight, /Overdue/],
  ]) {
    jest.spyOn(Date, 'now').mockReturnValue(now);
    act(() => focusManager.onFocus());
    await settle();
    expect(screen.getByTestId('bill-row')).toHaveTextContent(status);
  }
});

test('older bills are fetched only when asked for, or when one is opened', async () => {
  const meter = await openMeter({ bills: 40 }, 'bills');
  const fetches = () => standIn.calls.filter(({ url }) => url.endsWith('/bills')).length;
  const listed = () => screen.UNSAFE_getByProps({ testID: 'bills' }).props.data.length;
  expect([listed(), fetches()]).toEqual([36, 0]);

  await pressText('Show older bills');
  expect([listed(), fetches()]).toEqual([40, 1]);
  expect(screen.queryByText('Show older bills')).toBeNull();

  await restartApp();
  const oldest = meter.bills.at(-1);
  await navigate('BillDetail', { meterId: meter.id, billId: oldest.id });
  expect(screen.getByText(oldest.number)).toBeOnTheScreen();
  await navigate('PaymentBarcode', { meterId: meter.id, billId: meter.id });
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

test('open bills are those of held contracts, ended ones too, the first due first', async () => {
  const mother = await standIn.household({ meters: [{ bills: [open(9900, 0, 1)] }] });
  const ana = await standIn.household({
    follows: [mother.meters[0].id],
    meters: [
      { bills: [open(8000, 3000, 5), open(-2000, 0, -5), {}] },
      { kind: 'gas', endDate: '2024-03-31', bills: [open(1200, 0, -400)] },
    ],
  });
  await openApp(ana);

  await pressId('open-bills');

  const rows = screen.getAllByTestId('bill-row');
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/^12\.00.€OverdueGas/);
  expect(rows[1]).toHaveTextContent(/^50\.00.€PartialElectricity/);
  expect(screen.getByText('62.00 €')).toBeOnTheScreen();

  await navigate('MeterDetail', { meterId: mother.meters[0].id, tab: 'contract' });
  expect(screen.getByText(mother.meters[0].number)).toBeOnTheScreen();
  expect(screen.queryByText(/Change delivery|Add guest|Transfer ownership/)).toBeNull();
});

test('a delivery choice survives a failed save, and then shows on the contract', async () => {
  await openMeter({}, 'contract');
  await pressText('Change delivery');
  await pressId('delivery-email');
  fireEvent.changeText(screen.getByTestId('delivery-address'), ' Racuni@Example.com');

  standIn.fail('unreachable');
  await pressText('Save');
  expect(screen.getByTestId('form-failure')).toHaveTextContent('The server cannot be reached.');
  standIn.fail(null);
  await pressId('save-delivery');

  expect(routeNames()).toEqual(['Home', 'MeterDetail']);
  expect(screen.getByTestId('contract')).toHaveTextContent(/E-invoiceSent toracuni@example\.com/);
});
