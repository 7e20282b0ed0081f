import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, navigateTo, press, renderApp } from '../renderApp';
import { TestDevice } from '../TestDevice';

async function openReferenceOffline() {
  await renderApp(new TestDevice({ isOffline: true }));
  await press('Reference', 'tab');
}

async function search(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search rules, lights, buoys, flags'), query);
  await advanceTime(0);
}

describe('acceptance check 10', () => {
  it('lists Rule 19 first for "restricted visibility" while offline', async () => {
    await openReferenceOffline();

    await search('restricted visibility');

    expect(screen.getAllByRole('button', { name: / · / })[0]).toHaveTextContent(
      /Rule 19 · Conduct of vessels in restricted visibility/,
    );
  });
});

describe('reference search', () => {
  it('opens the Rule of a paragraph result', async () => {
    await openReferenceOffline();
    await search('8e');

    await press(/Rule 8\(e\) · /);

    expect(screen.getByRole('heading', { name: 'Action to avoid collision' })).toBeOnTheScreen();
  });

  it('opens the entry of a result from another set', async () => {
    await openReferenceOffline();
    await search('ch 13');

    await press(/Channel 13 · /);

    expect(screen.getByText('Ship transmits')).toBeOnTheScreen();
  });

  it('shows the matching passage of a Rule that matched by keyword', async () => {
    await openReferenceOffline();

    await search('dracone');

    expect(screen.getByRole('button', { name: /Rule 24 · / })).toHaveTextContent(
      /A dracone need not show/,
    );
  });

  it('hides the other sets when a filter is chosen', async () => {
    await openReferenceOffline();
    await search('restricted visibility');

    await press(/^Sound and light signals \d/, 'radio');

    expect(screen.queryByRole('button', { name: /Rule 19 · / })).toBeNull();
  });

  it('clears the filter when the query changes', async () => {
    await openReferenceOffline();
    await search('restricted visibility');
    await press(/^Sound and light signals \d/, 'radio');

    await search('safe speed');

    expect(screen.getByRole('button', { name: /Rule 6 · Safe speed/ })).toBeOnTheScreen();
  });

  it('runs an example search from the empty state', async () => {
    await openReferenceOffline();
    await search('zzzz');

    await press('Q(6)+LFl');

    expect(screen.getByRole('button', { name: /South cardinal mark/ })).toBeOnTheScreen();
  });
});

describe('COLREGs', () => {
  it('opens a Rule from the list of Parts', async () => {
    await openReferenceOffline();
    await press('Read the Rules');

    await press(/Head-on situation/);

    expect(screen.getByRole('heading', { name: 'Rule 14' })).toBeOnTheScreen();
  });

  it('goes from the last Rule to the first Annex', async () => {
    await renderApp();
    await navigateTo('ColregsRule', { citedRef: 'Rule 41' });

    await press(/Next/);

    expect(screen.getByRole('heading', { name: 'Annex I' })).toBeOnTheScreen();
  });

  it('opens the paragraph of a cross-reference', async () => {
    await renderApp();
    await navigateTo('ColregsRule', { citedRef: 'Rule 9' });

    await press('Rule 34(e)', 'link');

    expect(screen.getByText(/shall answer with a prolonged blast/)).toBeOnTheScreen();
  });
});
