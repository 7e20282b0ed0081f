import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookA from 'lucide-react-native/icons/book-a';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../components/atoms/AppText';
import { Icon } from '../components/atoms/Icon';
import { Touchable } from '../components/atoms/Touchable';
import { BRAND_COLORS, navyColors } from '../theme/colors';
import {
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET,
} from '../theme/metrics';
import { FontScaleContext, ThemeContext, THEMES, useTheme } from '../theme/theme';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Reference: Search,
  Glossary: BookA,
  Settings,
};

/** The active tab's flex weight follows its label's length. An inactive tab's weight is 1. */
const MIN_ACTIVE_WEIGHT = 4;
const WEIGHT_PER_CHARACTER = 0.65;
/** Below this window width, a label longer than `MAX_SHORT_LABEL_LENGTH` replaces its icon. */
const MIN_REGULAR_WIDTH = 375;
const MAX_SHORT_LABEL_LENGTH = 9;

interface TabItemProps {
  name: keyof TabParams;
  isActive: boolean;
  onPress: () => void;
}

function TabItem({ name, isActive, onPress }: TabItemProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const { width } = useWindowDimensions();
  const hasIcon = !isActive || width >= MIN_REGULAR_WIDTH || label.length <= MAX_SHORT_LABEL_LENGTH;
  const activeWeight = Math.max(MIN_ACTIVE_WEIGHT, label.length * WEIGHT_PER_CHARACTER);
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(isActive ? activeWeight : 1, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <Animated.View style={[styles.item, widthStyle]}>
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={onPress}
        style={[styles.pill, isActive && styles.activePill]}
      >
        {hasIcon && <Icon icon={TAB_ICONS[name]} color={isActive ? 'onAccent' : 'textSecondary'} />}
        {isActive && (
          <AppText
            variant="label"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const placement = { bottom: Math.max(insets.bottom, SPACING.lg), borderColor: colors.heroBorder };
  return (
    <ThemeContext value={THEMES.navy}>
      <FontScaleContext value={1}>
        <View role="tablist" style={[styles.bar, placement]}>
          {state.routes.map((route, index) => (
            <TabItem
              key={route.key}
              name={route.name as keyof TabParams}
              isActive={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </FontScaleContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    backgroundColor: BRAND_COLORS.midnight,
    boxShadow: `0 8px 20px ${BRAND_COLORS.shadow}`,
  },
  item: { flexBasis: 32, minWidth: TOUCH_TARGET },
  pill: {
    height: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: navyColors.surface,
  },
  activePill: { backgroundColor: BRAND_COLORS.lime },
  label: { flexShrink: 1 },
});
