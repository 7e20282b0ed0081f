import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, press, renderApp } from '../renderApp';

async function openGlossary() {
  await renderApp();
  await press('Glossary', 'tab');
}

async function search(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search terms and definitions'), query);
  await advanceTime(0);
}

describe('glossary', () => {
  it('finds a term by its abbreviation', async () => {
    await openGlossary();

    await search('ukc');

    expect(screen.getByText('Under-keel clearance')).toBeOnTheScreen();
  });

  it('finds a term by words of its definition', async () => {
    await openGlossary();

    await search('violent recoil');

    expect(screen.getByText('Snap-back')).toBeOnTheScreen();
  });

  it('lists only the terms of the chosen module', async () => {
    await openGlossary();

    await press(/^Stability \d/, 'radio');

    expect(screen.getByText('Angle of loll')).toBeOnTheScreen();
    expect(screen.queryByText('Abaft the beam')).toBeNull();
  });

  it('returns to every term from the empty state', async () => {
    await openGlossary();
    await search('zzzz');

    await press('Show all terms');

    expect(screen.getByText('Abaft the beam')).toBeOnTheScreen();
  });
});
