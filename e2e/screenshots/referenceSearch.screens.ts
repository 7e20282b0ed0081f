import { navigateTo } from '../previewApp';
import { test } from './screenshotTest';

test('Reference tab and search', async ({ screens }) => {
  await screens.open();
  await screens.press('tabs.Reference', 'tab');
  await screens.capture('reference-home');
  await screens.scrollBy(2000);
  await screens.capture('reference-home-end');

  const queriesByName = {
    rules: 'restricted visibility',
    colours: 'red over white',
    blasts: '1 long 2 short',
    weather: 'storm',
    empty: 'zzzz',
  };
  for (const [name, query] of Object.entries(queriesByName)) {
    await screens.find('reference.searchLabel', 'searchbox').fill(query);
    await screens.capture(`reference-search-${name}`);
  }
});

test('COLREGs', async ({ screens }) => {
  await screens.open();
  await navigateTo(screens.page, 'ColregsIndex');
  await screens.capture('colregs-index');

  const citedRefsByName = {
    rule: 'Rule 19',
    paragraph: 'Rule 34(c)',
    definitions: 'Rule 3(l)',
    annex: 'Annex I 9(a)',
  };
  for (const [name, citedRef] of Object.entries(citedRefsByName)) {
    await navigateTo(screens.page, 'ColregsRule', { citedRef });
    await screens.capture(`colregs-${name}`);
  }
});

test('Glossary', async ({ screens }) => {
  await screens.open();
  await screens.press('tabs.Glossary', 'tab');
  await screens.capture('glossary');
  await screens.scrollBy(1500);
  await screens.capture('glossary-scrolled');
  await screens.find('glossary.searchLabel', 'searchbox').fill('mark');
  await screens.capture('glossary-search');
  await screens.find('glossary.searchLabel', 'searchbox').fill('zzzz');
  await screens.capture('glossary-empty');
});

test('Glossary definition in a lesson', async ({ screens }) => {
  await screens.open();
  await navigateTo(screens.page, 'Lesson', {
    moduleId: 'colregs',
    lessonId: 'col-head-on-and-crossing',
  });
  await screens.page.getByText('risk of collision', { exact: true }).last().click();
  await screens.capture('glossary-sheet');
});
