import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { addProfile } from '../src/shared/profiles/enter';
import { navigationRef } from '../src/shared/profiles/stage';
import { useProfileStore } from '../src/shared/profiles/store';
import { inTurn } from '../src/shared/profiles/turns';
import { standIn } from './standIn';

const { setTimeout: realTimeout } = globalThis;
const nextTick = () => new Promise((resolve) => realTimeout(resolve, 1));

/** Lets calls that are not held, storage and rendering all come to rest. */
export async function settle() {
  let quietRounds = 0;
  while (quietRounds < 4) {
    quietRounds = standIn.isBusy() ? 0 : quietRounds + 1;
    await act(() => standIn.answered().then(() => inTurn(nextTick)));
  }
}

/** Forgets what is in memory, as closing the app does. What the phone stored stays. */
function forgetMemory() {
  useProfileStore.setState(useProfileStore.getInitialState());
  onlineManager.setOnline(true);
}

/** Starts the whole app, and signs these households in, leaving the first on screen. */
export async function openApp(...households) {
  forgetMemory();
  render(<App />);
  await settle();
  for (const household of households.reverse()) {
    await act(() => addProfile(household));
    await settle();
  }
}

export async function restartApp() {
  screen.unmount();
  await openApp();
}

export async function navigate(name, params) {
  act(() => navigationRef.navigate(name, params));
  await settle();
}

export async function goBack() {
  act(() => navigationRef.goBack());
  await settle();
}

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

export const pressId = (testId) => press(screen.getByTestId(testId));

export const pressText = (text) => press(screen.getByText(text));

export const routeNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

export async function setOnline(isOnline) {
  standIn.fail(isOnline ? null : 'unreachable');
  act(() => onlineManager.setOnline(isOnline));
  await settle();
}

// Nothing that one test began may finish in the next.
afterEach(settle);
