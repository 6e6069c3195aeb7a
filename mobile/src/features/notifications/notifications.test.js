import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { addDays, zagrebDay } from '@utility-account/rules/calendar.js';
import { formatDay } from '@utility-account/rules/format.js';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import { navigate, openApp, pressId, pressText, routeNames, settle } from '../../../testing/app';
import { centre } from '../../../testing/notifications';
import { standIn } from '../../../testing/standIn';
import { removeProfile } from '../../shared/profiles/leave';
import { navigationRef } from '../../shared/profiles/stage';
import { currentStage, useProfileStore } from '../../shared/profiles/store';
import './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const [[, backgroundTask]] = defineTask.mock.calls;
const FIRST_DAY = zagrebDay(Date.now());
const day = (ahead) => addDays(FIRST_DAY, ahead);
const said = (ahead) => formatDay(day(ahead), 'en');
const instant = (ahead, time) => new Date(`${day(ahead)}T${time}`).getTime();
const setClock = (ahead, time) => jest.setSystemTime(instant(ahead, time));

const REAL_TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((x) => [`set${x}`, `clear${x}`]);
const REAL_TICKS = ['nextTick', 'queueMicrotask', 'performance', 'hrtime'];
const REAL_FRAMES = ['requestAnimationFrame', 'cancelAnimationFrame'];

beforeEach(() => {
  const doNotFake = [...REAL_TIMERS, ...REAL_TICKS, ...REAL_FRAMES];
  jest.useFakeTimers({ now: instant(0, '08:00'), doNotFake });
});
afterEach(() => jest.useRealTimers());

/** A household with one bill of 80 € for each number of days until it is due. */
async function owing(fullName, ...daysAhead) {
  const bills = daysAhead.map((ahead) => ({
    amountCents: 8000,
    paidCents: 0,
    dueDate: day(ahead),
  }));
  const household = await standIn.household({ fullName, meters: [{ months: 2, bills }] });
  return { ...household, bill: household.meters[0].bills[0] };
}

async function putAway() {
  act(() => focusManager.setFocused(false));
  await settle();
}

/** Brings the app forward, which refreshes it, and puts it away again. */
async function visit() {
  act(() => focusManager.setFocused(true));
  await settle();
  await putAway();
}

async function start(...households) {
  focusManager.setFocused(true);
  await openApp(...households);
  await putAway();
}

const send = ({ user }, kind, title, more) => {
  const text = { en: title, hr: title };
  return standIn.sendMessages([{ userId: user.id, kind, title: text, body: text, ...more }]);
};
const titles = () => centre.arrivals().map(({ title }) => title);
const plain = (text) => text.replaceAll('\u00a0', ' ');
const bodies = () => centre.arrivals().map(({ body }) => plain(body));

test('acceptance check 7: one reminder comes each day, until a payment covers the bill', async () => {
  const ana = await owing('Ana Horvat', 5);
  await start(ana);
  const payments = { 2: 3000, 8: 8000 };
  const days = [];

  for (let ahead = 0; ahead < 10; ahead += 1) {
    setClock(ahead, '08:59');
    const paidCents = payments[ahead];
    if (paidCents) await standIn.changeRow('bills', ana.bill.id, { paidCents });
    await visit();
    expect(bodies()).toEqual([]);
    setClock(ahead, '09:00');
    days.push(bodies());
    await visit();
    expect(bodies()).toEqual([]);
  }

  const reminder = (words, ahead) => [plain(`Ana Horvat: ${words} (as of ${said(ahead)})`)];
  expect(days).toEqual([
    ...[0, 1].map((ahead) => reminder(`80.00 € is due on ${said(5)}`, ahead)),
    ...[2, 3, 4].map((ahead) => reminder(`50.00 € is due on ${said(5)}`, ahead)),
    reminder('50.00 € is due today', 5),
    ...[6, 7].map((ahead) => reminder(`50.00 € was due on ${said(5)}`, ahead)),
    [],
    [],
  ]);
  expect([centre.waiting.size, centre.questions]).toEqual([0, 1]);
});

test('profiles share one reminder a day, whose tap opens the right one', async () => {
  const [ana, mama] = [await owing('Ana Horvat', 3, 4), await owing('Marija Kovač', -2)];
  const guest = await standIn.household({ meters: [], follows: [mama.meters[0].id] });
  await start(guest, ana, mama);
  expect(centre.waiting.size).toBe(60);

  setClock(0, '09:00');
  expect(bodies()).toEqual([
    expect.stringMatching(/^Marija Kovač: 80.00 € was due .*\nAna Horvat: 160.00 € on 2 bills.*$/),
  ]);
  act(centre.tap);
  await settle();
  expect(currentStage().userId).toBe(mama.user.id);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'BillDetail',
    params: { meterId: mama.meters[0].id, billId: mama.bill.id },
  });

  setClock(1, '09:00');
  centre.arrivals();
  await act(() => removeProfile(mama.user.id));
  await settle();
  expect(JSON.stringify([...centre.waiting, ...centre.shown])).not.toMatch(/Marija/);

  screen.unmount();
  setClock(2, '09:00');
  expect(bodies()).toEqual([expect.stringMatching(/^Ana Horvat: 160.00 €.*$/)]);
  centre.tap();
  await start();
  expect([currentStage().userId, routeNames()]).toEqual([ana.user.id, ['Home', 'OpenBills']]);
});

test('a reminder that Android is holding back is not lost to a refresh', async () => {
  await start(await owing('Ana Horvat', 1));
  setClock(0, '09:20');
  await visit();
  await visit();
  expect(titles()).toEqual(['Payment due']);
});

test('a new bill or offer gives one notice, to an open app or a closed one', async () => {
  const ana = await owing('Ana Horvat', 90);
  await send(ana, 'offer', 'From before the phone knew her');
  await start(ana);
  expect(registerTaskAsync).toHaveBeenCalled();

  await send(ana, 'invoice', 'New bill', { billId: ana.bill.id });
  await send(ana, 'notice', 'Works in your street');
  await visit();
  await visit();
  expect(titles()).toEqual(['New bill']);

  screen.unmount();
  useProfileStore.setState(useProfileStore.getInitialState());
  await send(ana, 'offer', 'Cheaper nights');
  await backgroundTask();
  await backgroundTask();
  expect(titles()).toEqual(['Cheaper nights']);

  centre.tap();
  await start();
  expect(screen.getByTestId('message')).toHaveTextContent(/Cheaper nights/);
  for (let count = 0; count < 6; count += 1) await send(ana, 'offer', 'One of many');
  await visit();
  expect(titles()).toEqual(['New messages: 6']);
});

test('Settings hints at a denied permission, and each toggle stops its kind', async () => {
  centre.willGrant = false;
  const ana = await owing('Ana Horvat', 1);
  await start(ana);
  await navigate('Settings');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await pressText('Open phone settings');
  expect(openSettings).toHaveBeenCalled();

  centre.isGranted = true;
  await visit();
  expect(screen.queryByTestId('permission-hint')).toBeNull();
  expect([centre.waiting.size, centre.questions]).toEqual([60, 1]);
  standIn.fail('serverError');
  await pressId('toggle-reminders');
  expect(screen.getByTestId('toast')).toHaveTextContent(/“Reminders” was not changed/);
  standIn.fail(null);
  await pressId('toggle-reminders');
  expect(centre.waiting.size).toBe(0);

  for (const [toggle, left] of [
    ['offers', ['invoice']],
    ['newInvoice', []],
  ]) {
    await pressId(`toggle-${toggle}`);
    for (const kind of ['invoice', 'offer']) await send(ana, kind, kind);
    await visit();
    expect(titles()).toEqual(left);
  }
});
