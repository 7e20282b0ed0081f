import { setUpTests } from 'react-native-reanimated';

setUpTests();

// These libraries need a native runtime: one to measure and animate, the other to load fonts.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Hermes lacks these, so a test must fail where the phone would.
for (const name of ['Locale', 'ListFormat', 'RelativeTimeFormat', 'PluralRules']) delete Intl[name];

beforeEach(() => {
  setTimeZone('UTC');
  jest.useRealTimers();
});
