import libraries from '../../src/screens/Settings/Licences/libraries.json';
import { listLibraries } from './listLibraries';

it('matches libraries.json (regenerate: npx tsx scripts/licences/writeLibraries.ts)', () => {
  expect(libraries).toEqual(listLibraries());
});
