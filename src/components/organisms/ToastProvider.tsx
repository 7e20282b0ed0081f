import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { GUTTER, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';

const TOAST_DURATION_MS = 4000;

const [ShowToastProvider, useShowToast] = createRequiredContext<(message: string) => void>('Toast');
export { useShowToast };

/** Shows a short message over the top of the screen. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowToastProvider value={setMessage}>
      {children}
      {message !== null && (
        <View style={[styles.toast, { top: insets.top + SPACING.sm }]}>
          <AppText variant="label" color="onInverse" isCentered>
            {message}
          </AppText>
        </View>
      )}
    </ShowToastProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    padding: SPACING.md + 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
}));
