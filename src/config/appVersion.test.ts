import manifest from '../../package.json';
import { APP_VERSION } from './appVersion';

it('equals the version in package.json', () => {
  expect(APP_VERSION).toBe(manifest.version);
});
