import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';

interface StepMarkerProps {
  stepNumber: number;
  isDone: boolean;
}

/** The number of a lesson or task, which becomes a tick once it is done. */
export function StepMarker({ stepNumber, isDone }: StepMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View
      role="img"
      aria-label={isDone ? t('common.done') : String(stepNumber)}
      style={[styles.marker, { backgroundColor: tones[isDone ? 'success' : 'neutral'].fill }]}
    >
      {isDone ? (
        <Icon icon={Check} size={16} tone="success" />
      ) : (
        <AppText variant="chip" maxFontSizeMultiplier={1}>
          {stepNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
