import { findDevelopmentSources } from './findDevelopmentSources';

describe('findDevelopmentSources', () => {
  it.each(['/dev/fakes/FakeBilling.ts', 'test/TestDevice.ts', '/home/app/e2e/previewApp.ts'])(
    'reports %s',
    (source) => {
      expect(findDevelopmentSources([source], '/home/app')).toEqual([source]);
    },
  );

  it.each(['/src/App.tsx', '/node_modules/library/dev/index.js', '/developer.ts'])(
    'accepts %s',
    (source) => {
      expect(findDevelopmentSources([source], '/home/app')).toEqual([]);
    },
  );

  it('ignores the directories above projectRoot', () => {
    expect(findDevelopmentSources(['/test/app/src/App.tsx'], '/test/app')).toEqual([]);
  });
});
