import { screen } from '@testing-library/react-native';
import { SAMPLE_REPORTS, writeSampleReports } from '../../dev/writeSampleReports';
import { openStore } from '../../src/store/openStore';
import { openLobby } from '../oralLobby';
import { LAUNCH_TIME, navigateTo, press, renderApp } from '../renderApp';
import { TestDevice } from '../TestDevice';

const ZOOM_HINT = 'Pinch or double-tap to zoom';

describe('with three saved reports', () => {
  beforeEach(async () => {
    const device = new TestDevice();
    const { repository } = await openStore(device.services);
    writeSampleReports(repository, LAUNCH_TIME);
    await repository.flush();
    await renderApp(device);
  });

  it('charts the scores in the history, oldest first', async () => {
    await navigateTo('OralHistory');

    const bars = screen.getAllByRole('img', { name: /^\d+ Jan, / });

    expect(bars.map((bar) => bar.props['aria-label'])).toEqual([
      '4 Jan, Not yet, 45%',
      '7 Jan, Borderline, 82%',
      '10 Jan, Ready, 92%',
    ]);
  });

  it("lists a question's score in the report's index", async () => {
    await navigateTo('OralReport', { sittingId: SAMPLE_REPORTS[0].sittingId });

    expect(screen.getByRole('button', { name: /Fryer on fire/ })).toHaveTextContent(/2\.5 of 5/);
  });
});

describe('a figure that is zoomed during a sitting', () => {
  async function zoomFigure() {
    const { oralServer } = await openLobby();
    oralServer.figure = 'flags:O';
    await press('Start the oral');
    await press(/^On a halyard/);
  }

  it('leaves the clock on screen', async () => {
    await zoomFigure();

    expect(screen.getByText(ZOOM_HINT)).toBeOnTheScreen();
    expect(screen.getByText(/ of 20:00$/)).toBeOnTheScreen();
  });

  it('closes when the next prompt arrives', async () => {
    await zoomFigure();

    await press("That's my answer");

    expect(screen.queryByText(ZOOM_HINT)).not.toBeOnTheScreen();
    expect(screen.getByText('Who stands on, and why?')).toBeOnTheScreen();
  });
});
