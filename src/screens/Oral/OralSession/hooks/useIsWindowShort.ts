import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True when the session must use its compact layout for the prompt to fit above the controls. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
