import { screen } from '@testing-library/react-native';
import { advanceTime, navigateTo, press, renderApp } from '../renderApp';
import { TestDevice } from '../TestDevice';

async function openSet(set: string) {
  await renderApp();
  await navigateTo('ReferenceSet', { set });
}

async function openEntry(entryId: string, device = new TestDevice()) {
  await renderApp(device);
  await navigateTo('ReferenceEntry', { entryId });
  return device;
}

describe('lights atlas', () => {
  it('names only the lights visible from the chosen aspect', async () => {
    await openSet('lights');

    await press('Astern', 'radio');

    expect(screen.getByText('Sternlight')).toBeOnTheScreen();
    expect(screen.queryByText('Masthead light')).toBeNull();
  });

  it('shows the chosen type and condition', async () => {
    await openSet('lights');

    await press('Not under command', 'radio');
    await press('Condition: Making way');
    await press('Not making way', 'radio');

    expect(
      screen.getByRole('img', { name: 'Lights at night: red; below that, red.' }),
    ).toBeOnTheScreen();
  });

  it('names the shapes by day', async () => {
    await openEntry('lights-ram-stopped');

    await press('By day', 'radio');

    expect(screen.getByText('Ball, diamond, ball')).toBeOnTheScreen();
  });

  it('switches to a look-alike and keeps the aspect', async () => {
    await openSet('lights');
    await press('Head-on', 'radio');

    await press(/^Vessel under 50 m pushing ahead/);

    expect(screen.getByText('Two masthead lights in line')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Head-on' })).toBeChecked();
  });

  it('opens the fog signal, and returns to the same vessel', async () => {
    await openEntry('lights-towed-alongside');

    await press('Fog: one prolonged, three short (if manned)');
    expect(screen.getByText('Vessel being towed in fog')).toBeOnTheScreen();
    await press('Back');

    expect(screen.getByRole('button', { name: 'Condition: Towed alongside' })).toBeOnTheScreen();
  });
});

describe('signals', () => {
  it('plays a WAV file as long as the signal', async () => {
    const device = await openEntry('sound-port');

    await press('Play signal');

    expect(
      device.audioPlayer.playedClips.map(({ format, bytes }) => [format, bytes.length]),
    ).toEqual([['wav', 48044]]);
  });

  it('flashes a light signal to its end without sound', async () => {
    const device = await openEntry('sound-light-port');

    await press('Play signal');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Play signal' })).toBeOnTheScreen();
    expect(device.audioPlayer.playedClips).toEqual([]);
  });

  it('stops the sound on moving to the next entry', async () => {
    const device = await openEntry('sound-port');
    jest.spyOn(device.audioPlayer, 'play').mockReturnValue(new Promise(() => {}));
    const stop = jest.spyOn(device.audioPlayer, 'stop');
    await press('Play signal');

    await press('Next');

    expect(stop).toHaveBeenCalledTimes(1);
  });

  it('says so when playback fails, and offers it again', async () => {
    const device = await openEntry('sound-port');
    jest.spyOn(device.audioPlayer, 'play').mockRejectedValue(new Error('No audio route'));

    await press('Play signal');

    expect(screen.getByText('The signal could not be played. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play signal' })).toBeOnTheScreen();
  });
});

it('shows a green can to port in Region B', async () => {
  await openSet('buoyage');

  await press('Region B', 'radio');
  await press(/^Port-hand mark/);

  expect(
    screen.getByRole('img', { name: 'A can-shaped buoy, green. On top: one green can.' }),
  ).toBeOnTheScreen();
});

it.each([
  ['code-q', 'My vessel is healthy and I request free pratique.'],
  ['code-nc', 'I am in distress and need immediate assistance'],
  ['vhf-80', 'Duplex: two frequencies'],
  ['beaufort-6', '22–27 knots'],
  ['douglas-sea-5', '2.5–4 m'],
  ['cloud-cirrus', 'Cirrus (Ci)'],
  ['vhf-99', 'Entry not found'],
])('opens %s', async (entryId, text) => {
  await openEntry(entryId);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
