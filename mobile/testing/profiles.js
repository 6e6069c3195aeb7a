import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { press } from './app';
import { phone } from './phone';
import { standIn } from './standIn';

/** Households whose every name and address tells whose it is. */
export const people = (...names) =>
  Promise.all(
    names.map(async (name) => {
      const address = `Ulica ${name} 1`;
      const meters = [{ address, months: 3, bills: [{ paidCents: 0 }] }];
      return { ...(await standIn.household({ fullName: `${name} Testić`, meters })), address };
    }),
  );

/** The two taps that change profile. */
export async function switchTo({ fullName }) {
  await press(screen.getByTestId('profile-button'));
  await press(screen.getByText(fullName));
}

/** Every text that is rendered, on hidden screens too. */
export const rendered = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'Text' || type === 'TextInput')
    .flatMap(({ props }) => [props.children, props.value].flat())
    .filter((part) => typeof part === 'string')
    .join('\n');

/** Plain storage, or the entries whose key has `part`, as one text. */
export async function plainStorage(part = '') {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));
  return JSON.stringify(await AsyncStorage.multiGet(keys));
}

export const secureStorage = () => JSON.stringify([...phone.secrets]);

export const snapshotOf = (household) => (call) =>
  call.url === '/snapshot' && call.token === household.token;
