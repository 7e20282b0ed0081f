import { z } from 'zod';
import { TestDevice } from '../../test/TestDevice';
import { DeviceRepository } from './DeviceRepository';
import { NewerFormatError } from './envelope';

const FILE_RECORD = { name: 'counter', location: 'file', schema: z.number() };
const KEY_VALUE_RECORD = { ...FILE_RECORD, location: 'keyValue' };
const OLDER_PATH = 'progress/1/counter.1.json';
const NEWER_PATH = 'progress/1/counter.0.json';

let device: TestDevice;

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  device = new TestDevice();
});

async function writeValues(values, record = FILE_RECORD) {
  const repository = await DeviceRepository.open(device.services);
  for (const value of values) {
    repository.write(record, value);
    await repository.flush();
  }
  return repository;
}

async function readAfterRelaunch(record = FILE_RECORD) {
  const repository = await DeviceRepository.open(device.services);
  const value = await repository.read(record);
  await repository.flush();
  return { value, damage: repository.getStatus().damage };
}

function truncateFile(path) {
  device.files.items.set(path, device.files.items.get(path).slice(0, 20));
}

it('reads the latest write after a relaunch', async () => {
  await writeValues([1, 2, 3]);

  expect(await readAfterRelaunch()).toEqual({ value: 3, damage: null });
});

it('stores the last of several writes that were queued together', async () => {
  const repository = await writeValues([]);
  [1, 2, 3].forEach((value) => repository.write(FILE_RECORD, value));
  await repository.flush();

  expect((await readAfterRelaunch()).value).toBe(3);
});

describe('a damaged file', () => {
  it('falls back to the previous copy and reports it', async () => {
    await writeValues([1, 2]);
    truncateFile(NEWER_PATH);

    expect(await readAfterRelaunch()).toEqual({ value: 1, damage: 'recovered' });
  });

  it('is kept under a .corrupt name', async () => {
    await writeValues([1, 2]);
    truncateFile(NEWER_PATH);
    await readAfterRelaunch();

    expect(device.files.items.get(`${NEWER_PATH}.corrupt-1000`)).toBe('{"formatVersion":1,"');
  });

  it('is replaced, so that the other copy may fail next', async () => {
    await writeValues([1, 2]);
    truncateFile(NEWER_PATH);
    await readAfterRelaunch();
    truncateFile(OLDER_PATH);

    expect((await readAfterRelaunch()).value).toBe(1);
  });

  it('includes valid JSON that fails the schema', async () => {
    await writeValues([1, 'two']);

    expect(await readAfterRelaunch()).toEqual({ value: 1, damage: 'recovered' });
  });

  it('is reported as lost when both copies are damaged', async () => {
    await writeValues([1, 2]);
    [OLDER_PATH, NEWER_PATH].forEach(truncateFile);

    expect(await readAfterRelaunch()).toEqual({ value: undefined, damage: 'lost' });
  });
});

it('recovers a damaged key-value record from its other copy', async () => {
  await writeValues([1], KEY_VALUE_RECORD);
  device.keyValues.items.set('state/counter.1.json', '{"formatVers');

  expect(await readAfterRelaunch(KEY_VALUE_RECORD)).toEqual({ value: 1, damage: 'recovered' });
});

describe('a file of a newer format', () => {
  const NEWER_TEXT = '{"formatVersion":2,"rows":[]}';

  beforeEach(() => device.files.items.set(NEWER_PATH, NEWER_TEXT));

  it('is refused', async () => {
    await expect(readAfterRelaunch()).rejects.toThrow(NewerFormatError);
  });

  it('is left as it is', async () => {
    await Promise.allSettled([readAfterRelaunch()]);

    expect([...device.files.items]).toEqual([[NEWER_PATH, NEWER_TEXT]]);
  });
});

describe('on a full disk', () => {
  beforeEach(() => {
    device.files.isFull = true;
  });

  it('reports the failed write', async () => {
    expect((await writeValues([1])).getStatus().hasWriteFailure).toBe(true);
  });

  it('still reads the unsaved value', async () => {
    expect(await (await writeValues([1])).read(FILE_RECORD)).toBe(1);
  });

  it('retries by itself once there is space', async () => {
    await writeValues([1]);
    device.files.isFull = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect((await readAfterRelaunch()).value).toBe(1);
  });
});

describe('replaceFiles', () => {
  it('switches to the new records', async () => {
    await (await writeValues([1])).replaceFiles([{ name: 'counter', value: 9 }]);

    expect((await readAfterRelaunch()).value).toBe(9);
  });

  it('changes nothing when the pointer cannot be written', async () => {
    const repository = await writeValues([1]);
    device.keyValues.isFull = true;
    await Promise.allSettled([repository.replaceFiles([{ name: 'counter', value: 9 }])]);

    expect((await readAfterRelaunch()).value).toBe(1);
  });

  it('leaves records that are found even if the pointer is damaged later', async () => {
    await (await writeValues([1])).replaceFiles([{ name: 'counter', value: 9 }]);
    device.keyValues.items.set('dataGeneration', '{');

    expect((await readAfterRelaunch()).value).toBe(9);
  });
});

it('ignores a write that arrives after deleteAll', async () => {
  const repository = await writeValues([1]);
  await repository.deleteAll();
  repository.write(FILE_RECORD, 2);
  await repository.flush();

  expect(device.files.items.size).toBe(0);
});
