import { act } from '@testing-library/react-native';
import { advanceTime, navigateTo, renderApp } from './renderApp';
import { SUBSCRIPTION, TestDevice } from './TestDevice';

export function createSubscriberDevice(conditions = {}) {
  return new TestDevice({ subscription: SUBSCRIPTION, ...conditions });
}

export async function openLobby(device = createSubscriberDevice()) {
  await renderApp(device);
  await navigateTo('OralLobby');
  return device;
}

export async function setConditions(device: TestDevice, conditions) {
  act(() => device.simulator.update(conditions));
  await advanceTime(0);
}
