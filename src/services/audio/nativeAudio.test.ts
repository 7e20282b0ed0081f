import Sound from 'react-native-nitro-sound';
import { nativeAudioPlayer } from './nativeAudioPlayer';
import { nativeAudioRecorder } from './nativeAudioRecorder';

// Both libraries need a native runtime. These doubles follow their source, not a real device.
const mockDisk: { recording: Buffer | null } = { recording: null };
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => mockDisk.recording !== null,
  stat: async () => ({ size: mockDisk.recording.length }),
  async read(_path, length, position) {
    if (position >= mockDisk.recording.length) throw new Error('End of file');
    return mockDisk.recording.subarray(position, position + length).toString('base64');
  },
  unlink: async () => void (mockDisk.recording = null),
  writeFile: async () => {},
}));
jest.mock('react-native-nitro-sound', () => ({
  __esModule: true,
  AudioEncoderAndroidType: {},
  AudioSourceAndroidType: {},
  OutputFormatAndroidType: {},
  default: {
    startRecorder: jest.fn(async () => void (mockDisk.recording = Buffer.alloc(0))),
    stopRecorder: jest.fn(async () => {}),
    startPlayer: jest.fn(async () => {}),
    stopPlayer: jest.fn(async () => {}),
    setSubscriptionDuration() {},
    addRecordBackListener() {},
    removeRecordBackListener() {},
    addPlaybackEndListener() {},
    removePlaybackEndListener() {},
  },
}));

const CLIP = { bytes: new Uint8Array(1), format: 'mp3' } as const;

function appendToRecording(...bytes: number[]) {
  mockDisk.recording = Buffer.concat([mockDisk.recording, Buffer.from(bytes)]);
}

async function startRecording() {
  const chunks: number[][] = [];
  await nativeAudioRecorder.start({ onAudio: (bytes) => chunks.push([...bytes]), onLevel() {} });
  return chunks;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('delivers each byte once as the file grows, and the remainder on stop', async () => {
  const chunks = await startRecording();

  appendToRecording(1, 2);
  await jest.advanceTimersByTimeAsync(1_000);
  appendToRecording(3);
  await nativeAudioRecorder.stop();

  expect(chunks).toEqual([[1, 2], [3]]);
});

it('removes a recording that a crash left behind', async () => {
  mockDisk.recording = Buffer.from([1]);

  await nativeAudioRecorder.stop();

  expect(mockDisk.recording).toBeNull();
});

it('delivers the answer, and only then plays, when stopRecorder hangs', async () => {
  const chunks = await startRecording();
  appendToRecording(1);
  jest.mocked(Sound.stopRecorder).mockReturnValueOnce(new Promise(() => {}));

  void nativeAudioRecorder.stop();
  void nativeAudioPlayer.play(CLIP);
  await jest.advanceTimersByTimeAsync(4_999);
  expect(Sound.startPlayer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(chunks).toEqual([[1]]);
  expect(Sound.startPlayer).toHaveBeenCalledWith('/caches/playback.mp3');
});

it('ends a clip that is stopped before it has started', async () => {
  const playback = nativeAudioPlayer.play(CLIP);

  await nativeAudioPlayer.stop();

  await expect(playback).resolves.toBeUndefined();
});
