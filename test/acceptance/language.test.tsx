import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { listGlossaryEntries } from '../../src/content/glossary';
import arabicStrings from '../../src/i18n/locales/ar.json';
import { navigateTo, press, relaunchApp, renderApp } from '../renderApp';

const ARABIC_SCRIPT = /\p{Script=Arabic}/u;

/** Returns the layout direction that the nearest ancestor of `element` sets. */
function getDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getDirection(element.parent);
}

async function switchToArabic() {
  const device = await renderApp();
  await press('Settings', 'tab');
  await press(/^Language/);
  await press('العربية', 'radio');
  return device;
}

it('acceptance check 11: in Arabic, menus are Arabic and right to left at once', async () => {
  await switchToArabic();

  const menuItem = screen.getByText(arabicStrings.deletion.title);
  expect(menuItem).toHaveTextContent(ARABIC_SCRIPT);
  expect(getDirection(menuItem)).toBe('rtl');
});

it('acceptance check 11: in Arabic, lesson text stays English and left to right', async () => {
  await switchToArabic();

  await navigateTo('Lesson', { moduleId: 'colregs', lessonId: 'col-structure-and-responsibility' });

  expect(getDirection(screen.getByRole('heading', { name: 'How the Rules work' }))).toBe('ltr');
});

it('acceptance check 11: in Arabic, the glossary defines English terms in Arabic', async () => {
  const [{ term, definition }] = listGlossaryEntries('ar');
  await switchToArabic();

  await press(arabicStrings.tabs.Glossary, 'tab');

  expect(screen.getByText(term)).toHaveTextContent(/^[ -~]+$/);
  expect(screen.getByText(definition)).toHaveTextContent(ARABIC_SCRIPT);
});

it('keeps the right-to-left layout after a relaunch', async () => {
  await relaunchApp(await switchToArabic());

  expect(getDirection(screen.getAllByRole('tab')[0])).toBe('rtl');
});
