import { screen } from '@testing-library/react-native';
import { openStore } from '../src/store/openStore';
import { navigateTo, press } from './renderApp';
import type { TestDevice } from './TestDevice';

export async function flipCard() {
  await press('Show answer');
}

export async function reviewCard(gradeName: 'Again' | 'Hard' | 'Good' | 'Easy') {
  await flipCard();
  await press(new RegExp(`^${gradeName}`));
}

export async function startColregsMock() {
  await navigateTo('MockSetup', { scope: 'colregs' });
  await press('Start paper');
}

export async function showQuestionOfType(typeLabel: string) {
  while (!screen.queryByText(new RegExp(` · ${typeLabel}`))) await press('Next');
}

/** Returns the state that a relaunch would load. */
export async function readStoredState(device: TestDevice) {
  return (await openStore(device.services)).store.getState();
}
