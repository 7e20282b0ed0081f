import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { listLibraries } from './listLibraries';

const OUTPUT_PATH = 'src/screens/Settings/Licences/libraries.json';

async function writeLibraries(): Promise<void> {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(listLibraries()), options));
}

void writeLibraries();
