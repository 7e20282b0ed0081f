import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookA from 'lucide-react-native/icons/book-a';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

interface TabItemProps {
  name: keyof TabParams;
  isActive: boolean;
  onPress: () => void;
}

function TabItem({ name, isActive, onPress }: TabItemProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(isActive ? 5 : 1, { duration: MOTION_DURATION_MS }),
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
        <Icon icon={TAB_ICONS[name]} color={isActive ? 'onAccent' : 'textSecondary'} />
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
