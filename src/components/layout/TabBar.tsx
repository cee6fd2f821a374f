import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, maxFontScale, minTouchTarget, radii, spacing, useTheme } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

type WithoutOutlineSuffix<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** A filled icon that has an outline counterpart for the inactive state. */
type TabIconName = WithoutOutlineSuffix<IconName>;

interface TabBarProps extends BottomTabBarProps {
  /** Icons by route name. */
  icons: Record<string, TabIconName>;
}

/** Reads each screen's `title` and numeric `tabBarBadge` options. */
export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
  icons,
}: TabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  function selectTab(routeKey: string, isSelected: boolean): void {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigateToTab(routeKey);
  }

  return (
    <View style={styles.background}>
      <LinearGradient
        role="tablist"
        colors={[colors.tabBarStart, colors.tabBarEnd]}
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
          const badgeCount = Number(tabBarBadge);
          const icon = icons[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'onTabBar';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={badgeCount > 0 ? `${title}, ${badgeCount} new` : title}
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, isSelected)}
              style={styles.tab}
            >
              {icon && (
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              )}
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScale.compact}
                style={styles.label}
              >
                {title}
              </Text>
              <CountBadge count={badgeCount} variant="accent" style={styles.badge} />
            </Touchable>
          );
        })}
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: minTouchTarget,
    borderRadius: radii.card,
  },
  label: { fontSize: 11 },
  // The border separates the badge from the selected icon, which is also accent-coloured.
  badge: {
    position: 'absolute',
    top: 0,
    left: '54%',
    borderWidth: 2,
    borderColor: colors.tabBarStart,
    borderRadius: radii.pill,
  },
}));
