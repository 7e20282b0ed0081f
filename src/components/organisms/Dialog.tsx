import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/LanguageProvider';
import { BRAND_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppThemeContext, ThemeContext } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { DirectionView } from '../atoms/DirectionView';
import { Divider } from '../atoms/Divider';
import { Column } from '../atoms/Stack';

/** iOS refuses to present a modal while the previous one is still fading out. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

interface DialogProps {
  title: string;
  message: string;
  /** Shown below `message`. It scrolls with the text, while `children` stay visible. */
  details?: ReactNode;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onCancel: () => void;
  /** The buttons, with the main one first. */
  children: ReactNode;
}

/** A modal question that is open for as long as it is mounted. */
export function Dialog({ title, message, details, onCancel, children }: DialogProps): ReactElement {
  const theme = useContext(AppThemeContext);
  const { direction } = useLanguage();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={onCancel}
    >
      <ThemeContext value={theme}>
        <DirectionView direction={direction} style={styles.scrim}>
          <View
            role="alertdialog"
            aria-modal
            onAccessibilityEscape={onCancel}
            style={[styles.dialog, { backgroundColor: theme.colors.surface }]}
          >
            <ScrollView
              persistentScrollbar
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={styles.content}
            >
              <AppText role="heading" variant="numeral">
                {title}
              </AppText>
              <AppText color="textSecondary">{message}</AppText>
              {details}
            </ScrollView>
            {isOverflowing && <Divider />}
            <Column gap="sm" style={styles.actions}>
              {children}
            </Column>
          </View>
        </DirectionView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: BRAND_COLORS.scrim,
  },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '88%', borderRadius: RADIUS.hero },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.xs },
  actions: { padding: SPACING.xl, paddingTop: SPACING.md },
});
