import { screen } from '@testing-library/react-native';
import { openStore } from '../../src/store/openStore';
import { navigateTo, press, renderApp } from '../renderApp';
import { TestDevice } from '../TestDevice';

async function openSettings(settings = {}) {
  const device = await renderApp(new TestDevice(), settings);
  await press('Settings', 'tab');
  return device;
}

async function readStoredSettings(device) {
  return (await openStore(device.services)).store.getState().settings;
}

it('enlarges the preview with the font size', async () => {
  await openSettings();
  await press(/^Font size/);

  await press('120%', 'radio');

  expect(screen.getByText('Crossing situations')).toHaveStyle({ fontSize: 18 * 1.2 });
});

it('stores the theme override', async () => {
  const device = await openSettings();
  await press(/^Theme/);

  await press('Dark', 'radio');

  expect((await readStoredSettings(device)).theme).toBe('dark');
});

it('clears the exam date', async () => {
  const device = await openSettings({ examDate: '2027-03-15' });
  await press(/^Exam date/);

  await press('Clear date');

  expect((await readStoredSettings(device)).examDate).toBeNull();
});

it('credits the Open Government Licence and the font licence', async () => {
  await openSettings();

  await press('Licences');

  expect(screen.getByText(/Open Government Licence v3.0/)).toBeOnTheScreen();
  expect(screen.getByText(/SIL Open Font License 1.1/)).toBeOnTheScreen();
});

it('shares the id of a lesson in a mistake report', async () => {
  const device = await renderApp();
  await navigateTo('Lesson', { moduleId: 'colregs', lessonId: 'col-structure-and-responsibility' });

  await press('Report a mistake');

  expect(device.sharing.sharedTexts).toEqual([
    expect.stringContaining('(col-structure-and-responsibility)'),
  ]);
});
