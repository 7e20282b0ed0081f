import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { createFakeServices } from '../dev/createFakeServices.js';
import { DATABASE_URL } from '../dev/database.js';
import { buildApp } from '../src/app.js';

const OUTPUT_PATH = fileURLToPath(new URL('../openapi.json', import.meta.url));

// No request is served, so the pool never connects.
const app = await buildApp(createFakeServices(DATABASE_URL, []), {
  logger: { level: 'silent' },
  requestsPerMinute: 1,
});
await app.ready();
const document = await format(JSON.stringify(app.swagger(), null, 2), {
  ...(await resolveConfig(OUTPUT_PATH)),
  parser: 'json',
});
await app.close();

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_PATH, document);
} else if ((await readFile(OUTPUT_PATH, 'utf8')) !== document) {
  console.error('openapi.json differs from the route schemas. Run `npm run generate:openapi`.');
  process.exitCode = 1;
}
