import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_FILE_BYTES } from '@utility-account/rules/attachments.js';
import { addDays } from '@utility-account/rules/calendar.js';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { navigate, openApp, pressText, settle } from '../../testing/app';
import { fileSystem, phone } from '../../testing/phone';
import { standIn } from '../../testing/standIn';
import { discardAllPicked } from '../shared/device/pickedFiles';
import { removeProfile } from '../shared/profiles/leave';
import { currentStage } from '../shared/profiles/store';
import { today } from '../shared/today';
import { List } from '../shared/ui/List';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

global.FormData = require('react-native/Libraries/Network/FormData').default;
// axios was loaded before that, and knows only Node's class.
FormData.prototype[Symbol.toStringTag] = 'FormData';
Object.defineProperty(fileSystem.File.prototype, 'size', {
  get() {
    return phone.files.get(this.uri).length;
  },
});

/** Does what a phone's networking does with a form: reads each file from its uri. */
function encodeForm(config) {
  const parts = config.data.getParts().map(({ headers, string, uri }) => {
    const content = string ?? phone.files.get(uri);
    return `--x\r\ncontent-disposition: ${headers['content-disposition']}\r\n\r\n${content}\r\n`;
  });
  config.headers.set('Content-Type', 'multipart/form-data; boundary=x');
  return { ...config, data: `${parts.join('')}--x--` };
}

axios.defaults.adapter = (config) =>
  standIn.adapter(config.data instanceof FormData ? encodeForm(config) : config);

function loseNextAnswer() {
  const answer = standIn.hold(({ method }) => method === 'POST');
  answer.arrived.then(answer.lose);
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

function copyToCache(folder, name, content = '%PDF-1.4 scan') {
  const uri = `cache/${folder}/${name}`;
  phone.files.set(uri, content);
  return { uri, name, mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' };
}

async function upload(...assets) {
  getDocumentAsync.mockResolvedValueOnce({ assets });
  await pressText('Upload file');
}

const daysAgo = (count, valueHigh, rest) => ({ day: addDays(today(), -count), valueHigh, ...rest });

async function open(route, meter, params) {
  const ana = await standIn.household({ meters: [meter] });
  await openApp(ana);
  await navigate(route, { meterId: ana.meters[0].id, ...params });
  return ana;
}

test('a leap is questioned, and a retry after a lost answer shows the saved reading', async () => {
  await open('SubmitReading', { kind: 'gas', readings: [daysAgo(30, 1200)] });
  await type('Meter reading', '1234567');
  await pressText('Submit');
  expect(screen.getByText('Is this reading right?')).toBeOnTheScreen();
  await pressText('No, correct it');

  await type('Meter reading', '1234.567');
  expect(screen.getByText('Will be sent as 1,234.567 m³')).toBeOnTheScreen();
  loseNextAnswer();
  await pressText('Submit');
  await pressText('Try again');

  expect(screen.getByText('Reading submitted')).toBeOnTheScreen();
  expect(screen.getByTestId('reading-row')).toHaveTextContent(/Submitted.*1,234.567 m³/);
});

test('a value below one that only the server knows still asks about a replaced meter', async () => {
  const id = crypto.randomUUID();
  const readings = [daysAgo(2, 12500, { id, valueLow: 6000, state: 'submitted' })];
  await open('SubmitReading', { registers: 'dual', readings });
  await standIn.changeRow('readings', id, { state: 'accepted' });
  await type('High tariff (VT)', '12 400');
  await type('Low tariff (NT)', '6100');
  await pressText('Submit');
  await pressText('Yes, it was replaced');

  expect(screen.getByTestId('reading-row')).toHaveTextContent(/12,400.*6,100.*Flagged for review/);
});

test("an ended contract's readings show their reasons and older ones, and no way to submit", async () => {
  const rejected = daysAgo(10, 99, { state: 'rejected', rejectReason: 'Blurred photo' });
  const readings = [rejected, ...Array.from({ length: 25 }, (_, age) => daysAgo(20 + age, 50))];
  await open('MeterDetail', { readings, endDate: addDays(today(), -5) }, { tab: 'readings' });

  expect(screen.getByText('Reason: Blurred photo')).toBeOnTheScreen();
  expect(screen.queryByText('Submit reading')).toBeNull();
  await pressText('Show older readings');
  expect(screen.UNSAFE_getAllByType(List).at(-1).props.data).toHaveLength(26);
  expect(screen.queryByText('Show older readings')).toBeNull();
});

test('without the camera a file is offered, a retry makes one request, and no copy stays', async () => {
  await open('ChangeAddress', {});
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await pressText('Take photo');
  expect(screen.getByText(/no access to the camera.*upload a file instead/)).toBeOnTheScreen();

  const huge = copyToCache('DocumentPicker', 'huge.pdf', 'x'.repeat(MAX_FILE_BYTES + 1));
  await upload(huge, copyToCache('DocumentPicker', 'id.pdf'));
  expect(screen.getByText('A file can be at most 10 MB')).toBeOnTheScreen();
  expect(screen.getByTestId('attachment')).toHaveTextContent(/id\.pdf/);

  const address = { Street: 'Riva', 'House number': '1', Postcode: '21000', City: 'Split' };
  for (const [label, text] of Object.entries(address)) await type(label, text);
  loseNextAnswer();
  await pressText('Submit request');
  await pressText('Try again');
  await act(() => currentStage().queryClient.refetchQueries({ queryKey: ['requests'] }));
  await settle();

  expect(screen.getByTestId('request')).toHaveTextContent(/Submitted.*Riva 1, 21000 Split/);
  expect([...phone.files.keys()]).toEqual([]);
});

test('an iPhone is asked for a JPEG, whose copy outlives neither the profile nor a crash', async () => {
  const ana = await open('TransferOwnership', {});
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [copyToCache('ImagePicker', 'a.jpg')] });
  await pressText('Choose photo');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
  expect(screen.getByTestId('attachment')).toBeOnTheScreen();

  await act(() => removeProfile(ana.user.id));
  expect(phone.files.size).toBe(0);

  copyToCache('ImagePicker', 'left.jpg');
  copyToCache('DocumentPicker', 'left.pdf');
  await discardAllPicked();
  expect(phone.files.size).toBe(0);
});
