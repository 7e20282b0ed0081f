import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../theme/colors';
import { GUTTER, SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const MAX_CONTENT_WIDTH = 680;

/** Returns the space to leave below content, which clears the tab bar on a tab's screen. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return Math.max(insets.bottom, SPACING.lg) + (isInsideTabs ? TAB_BAR_HEIGHT + SPACING.lg : 0);
}

export interface ScreenProps {
  header?: ReactNode;
  /** Stays in reach of the thumb, above the keyboard. */
  footer?: ReactNode;
  /** False when the children scroll themselves. They then pad with `useBottomClearance`. */
  isScrollable?: boolean;
  background?: ColorName;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** A new value starts the content from the top. */
  scrollKey?: string | number;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard, the gutter and scrolling. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  background = 'background',
  backdrop,
  scrollKey,
  scrollRef,
  onScroll,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();

  return (
    // It pads by the measured overlap, which is zero wherever Android has resized the window.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {backdrop}
      {/* If it were flattened, iOS would clip a child that rotates in 3D against the background. */}
      <View collapsable={false} style={[styles.column, { paddingTop: insets.top }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            ref={scrollRef}
            onScroll={onScroll}
            scrollEventThrottle={32}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? SPACING.lg : bottomClearance },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
