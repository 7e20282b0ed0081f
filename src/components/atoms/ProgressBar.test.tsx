import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { DirectionView } from './DirectionView';
import { ProgressBar } from './ProgressBar';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ltr', false, undefined],
  ['rtl', false, { transform: [{ scaleX: -1 }] }],
  ['rtl', true, undefined],
  ['ltr', true, { transform: [{ scaleX: -1 }] }],
] as const)('fills from the start in %s when isRTL was %s at launch', (direction, isRTL, style) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);

  render(
    <DirectionView direction={direction}>
      <ProgressBar progress={0.5} />
    </DirectionView>,
  );

  expect(screen.toJSON().children[0].props.style).toEqual(style);
});
