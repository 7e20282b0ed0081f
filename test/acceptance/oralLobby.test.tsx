import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { SITTING_ID } from '../fakes/FakeOralServer';
import { createSubscriberDevice, openLobby, setConditions } from '../oralLobby';
import { advanceTime, press } from '../renderApp';

const getStartButton = () => screen.getByRole('button', { name: 'Start the oral' });

it('acceptance check 7: with four sittings used, Start is disabled and the reset date shows', async () => {
  const device = createSubscriberDevice();
  device.oralServer.used = 4;

  await openLobby(device);

  expect(getStartButton()).toBeDisabled();
  expect(screen.getByText('Sittings left: 0/4')).toBeOnTheScreen();
  expect(screen.getByText(/^You get new sittings on 1 Feb/)).toBeOnTheScreen();
});

it('acceptance check 8: with the microphone denied, the lobby says so and no sitting is used', async () => {
  const { oralServer } = await openLobby(createSubscriberDevice({ isMicrophoneDenied: true }));

  await press('Start the oral');

  expect(screen.getByText('Microphone access is needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByText('Sittings left: 4/4')).toBeOnTheScreen();
  expect(oralServer.routes).not.toContain('POST /oral/sittings');
});

describe('the lobby', () => {
  it.each([
    ['You are offline', (device) => setConditions(device, { isOffline: true })],
    [
      'The examiner needs a subscription',
      (device) => setConditions(device, { subscription: null }),
    ],
  ])('disables Start and offers practice when it says "%s"', async (title, changeConditions) => {
    await changeConditions(await openLobby());

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Practise on your own' })).toBeOnTheScreen();
  });

  it('says that the examiner is unavailable in a build with no server address', async () => {
    const device = createSubscriberDevice();
    device.services.oralApi = null;

    await openLobby(device);

    expect(screen.getByText('The examiner is unavailable')).toBeOnTheScreen();
  });

  it('enables Start on return from granting the microphone in the settings', async () => {
    const device = await openLobby(createSubscriberDevice({ isMicrophoneDenied: true }));

    await press('Open settings');
    act(() => device.lifecycle.emit(true));
    await advanceTime(0);

    expect(getStartButton()).toBeEnabled();
  });

  it.each([
    ['One, two, three', 'Loud and clear.'],
    ['', 'Nothing was heard. Move closer and try again.'],
  ])('answers the microphone check "%s" with "%s"', async (spokenAnswer, verdict) => {
    const device = await openLobby(createSubscriberDevice({ spokenAnswer }));

    await press('Test');
    await advanceTime(5_000);

    expect(screen.getByText(verdict)).toBeOnTheScreen();
    expect(device.audioRecorder.isRecording).toBe(false);
  });

  it('requests only the chosen modules', async () => {
    const { oralServer } = await openLobby();

    await press(/Topics/);
    await press('Meteorology', 'checkbox');
    await press('Done');
    await press('Start the oral');

    const creation = oralServer.requests.find(({ method }) => method === 'POST');
    expect((await creation.json()).scope).toEqual(['meteorology']);
  });

  it('opens the Paywall on a 402', async () => {
    const { oralServer } = await openLobby();
    oralServer.refuseWith(402, 'not_subscribed');

    await press('Start the oral');

    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  it('shows the spent state when another phone has used the last sitting', async () => {
    const { oralServer } = await openLobby();
    oralServer.refuseWith(429, 'quota_spent', { resetDate: '2027-02-01' });

    await press('Start the oral');
    await press('Close');

    expect(screen.getByText('No sittings left this month')).toBeOnTheScreen();
  });

  it('opens no sitting if the app goes to the background during the request', async () => {
    const device = await openLobby();
    device.oralServer.override = () => {
      device.lifecycle.emit(false);
      const sitting = { sittingId: SITTING_ID, wsUrl: 'ws://oral.test', used: 0 };
      return Response.json({ ...sitting, resetDate: '2027-02-01' }, { status: 201 });
    };

    await press('Start the oral');

    expect(navigationRef.getCurrentRoute().name).toBe('OralLobby');
  });

  it('explains a server timeout and uses no sitting', async () => {
    const { oralServer } = await openLobby();
    oralServer.override = () => new Promise(() => {});

    await press('Start the oral');
    await advanceTime(20_000);

    expect(screen.getByText(/could not be reached\. No sitting was used\./)).toBeOnTheScreen();
    await press('Close');
    expect(screen.getByText('Sittings left: 4/4')).toBeOnTheScreen();
  });
});
