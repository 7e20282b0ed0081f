import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { writeSampleHistory } from '../../dev/sampleHistory';
import { advanceTime, LAUNCH_TIME, navigateTo, press, renderApp } from '../renderApp';
import { reviewCard } from '../revisionSteps';
import { TestDevice } from '../TestDevice';

it('tells a free user that the pace covers one module', async () => {
  await renderApp(new TestDevice(), { examDate: '2027-06-01' });

  expect(screen.getByText('On track')).toBeOnTheScreen();
  expect(screen.getByText('Covers 1 of 16 modules')).toBeOnTheScreen();
});

it('counts the same batch on Home, in the plan and in the queue after two weeks away', async () => {
  jest.useFakeTimers({ now: LAUNCH_TIME });
  const device = new TestDevice();
  await writeSampleHistory(device.services, 6);
  jest.setSystemTime(Date.now() + 14 * millisecondsInDay);
  await renderApp(device);
  expect(screen.getByText('Review 100 cards due today')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Review 100 cards'));
  await advanceTime(0);

  expect(screen.getByText('100 left')).toBeOnTheScreen();
});

it('starts the next study day while the app stays open across 04:00', async () => {
  await renderApp();
  await navigateTo('Flashcards', {});
  await reviewCard('Good');
  await press('Close');
  jest.setSystemTime(new Date('2027-01-12T03:58:30Z'));
  await advanceTime(millisecondsInMinute);
  expect(screen.getByText('Review 19 cards')).toBeOnTheScreen();

  await advanceTime(millisecondsInMinute);

  expect(screen.getByText('Review 21 cards')).toBeOnTheScreen();
});
