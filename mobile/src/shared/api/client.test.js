import { standIn } from '../../../testing/standIn';
import { chooseApiAddress } from '../config/apiAddress';
import { createClient } from './client';

afterEach(() => jest.useRealTimers());

const outcome = (call) => {
  const seen = { error: null };
  call.catch((error) => (seen.error = error));
  return seen;
};

test('a call gives up after 15 seconds', async () => {
  jest.useFakeTimers();
  standIn.fail('slow');
  const seen = outcome(createClient().get('/supplier'));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(seen.error).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(seen.error.kind).toBe('unreachable');
});

test.each([
  [0.5, 15],
  [1, 60],
])(
  'an upload lasts as long as it moves, and at %d sent stands still for %d s',
  async (progress, seconds) => {
    jest.useFakeTimers();
    let request;
    const adapter = (config) =>
      new Promise((resolve, reject) => {
        request = config;
        config.signal.addEventListener('abort', () => reject(new Error('aborted')));
      });
    const seen = outcome(createClient().post('/requests', new FormData(), { adapter }));

    for (let tick = 0; tick < 6; tick += 1) {
      await jest.advanceTimersByTimeAsync(10_000);
      request.onUploadProgress({ progress });
    }
    await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
    expect([seen.error, request.timeout]).toEqual([null, 0]);
    await jest.advanceTimersByTimeAsync(1);
    expect(seen.error.kind).toBe('unreachable');
  },
);

test("a refusal carries the server's message and fields", async () => {
  await expect(createClient().post('/auth/login', { email: 'ana' })).rejects.toMatchObject({
    kind: 'refused',
    status: 422,
    fields: { email: 'Enter an address such as ana@example.com' },
  });
});

test('a release build takes only an HTTPS address', () => {
  const release = (configured) => () => chooseApiAddress({ configured, isDevelopment: false });

  expect(release('https://app.example.com/')()).toBe('https://app.example.com/api');
  expect(release('http://app.example.com')).toThrow('https://');
  expect(release(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
