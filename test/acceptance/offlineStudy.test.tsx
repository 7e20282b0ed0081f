import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  doubleTap,
  launchApp,
  navigateTo,
  press,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { reviewCard, startColregsMock } from '../revisionSteps';
import { SUBSCRIPTION, TestDevice } from '../TestDevice';

describe('acceptance check 1: a fresh install in airplane mode, with no sign-in', () => {
  beforeEach(async () => {
    await launchApp(new TestDevice({ isOffline: true }));
    await press('Continue');
    await press('I have no date yet');
    await press('I understand');
    await press(/^COLREGs$/);
  });

  it('opens a COLREGs lesson', async () => {
    await press(/Head-on and crossing/);

    expect(screen.getByRole('heading', { name: 'Meeting head-on' })).toBeOnTheScreen();
  });

  it('starts a COLREGs mock', async () => {
    await press('Drill module mock');
    await press('Start paper');

    expect(screen.getByText(/^Question 1 of 20/)).toBeOnTheScreen();
  });

  it('reviews a COLREGs card', async () => {
    await press('Review cards');
    await reviewCard('Good');

    expect(screen.getByText('19 left')).toBeOnTheScreen();
  });
});

it('acceptance check 2: a free user who taps Stability gets the Paywall', async () => {
  await renderApp();
  await press(/Stability & Watertight Integrity/);

  expect(screen.getByText('Unlock the whole syllabus')).toBeOnTheScreen();
});

it('opens a paid module for a subscriber', async () => {
  await renderApp(new TestDevice({ subscription: SUBSCRIPTION }));
  await press(/Stability & Watertight Integrity/);

  expect(screen.getByText('0 of 6 lessons read')).toBeOnTheScreen();
});

it('counts down to the exam', async () => {
  await renderApp(new TestDevice(), { examDate: '2027-02-21' });

  expect(screen.getByText('Exam in 41 days')).toBeOnTheScreen();
});

it('raises readiness by a read lesson, and keeps it after a relaunch', async () => {
  const device = await renderApp();
  await press('Start your first lesson');
  await press('Mark read');
  await relaunchApp(device);

  expect(screen.getByLabelText('Readiness 2 out of 100')).toBeOnTheScreen();
});

it('stays on a lesson after a double tap on Mark read', async () => {
  await renderApp();
  await press('Start your first lesson');
  await doubleTap('Mark read', 'Review cards');

  expect(screen.getByRole('button', { name: 'Mark unread' })).toBeOnTheScreen();
});

it('opens a cited paragraph from a lesson', async () => {
  await renderApp();
  await navigateTo('Lesson', { moduleId: 'colregs', lessonId: 'col-head-on-and-crossing' });
  await press('Rule 14(c)', 'link');

  expect(screen.getByText('Rule 14(c) · Head-on situation')).toBeOnTheScreen();
});

it('does not re-render the question while the countdown ticks', async () => {
  await renderApp();
  await startColregsMock();
  const { props } = screen.getByText(/^Question 1 of 20/);
  await advanceTime(3000);

  expect(screen.getByRole('timer')).toHaveTextContent('19:57');
  expect(screen.getByText(/^Question 1 of 20/).props).toBe(props);
});

it('asks for an update when a later release wrote the stored data', async () => {
  const device = new TestDevice();
  device.files.items.set('progress/1/lessons.0.json', '{"formatVersion":2}');
  await launchApp(device);

  expect(screen.getByText('Update Masthead to carry on')).toBeOnTheScreen();
});
