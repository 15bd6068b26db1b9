import { useLingui } from '@lingui/react/macro';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/lib/components/Icon';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

// In a narrower window a quarter of the bar leaves no margin around the longest label.
const EQUAL_TABS_MIN_WINDOW_WIDTH = 360;

const TAB_ICONS: Record<string, IconName> = {
  index: 'home',
  analysis: 'trending-up',
  calendar: 'calendar',
  tools: 'sliders',
};

export function TabNavigator() {
  const { t } = useLingui();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t`Inicio` }} />
      <Tabs.Screen name="analysis" options={{ title: t`Análisis` }} />
      <Tabs.Screen name="calendar" options={{ title: t`Calendario` }} />
      <Tabs.Screen name="tools" options={{ title: t`Herramientas` }} />
    </Tabs>
  );
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const hasEqualTabs = useWindowDimensions().width >= EQUAL_TABS_MIN_WINDOW_WIDTH;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'positive' : 'textSecondary';
        const title = descriptors[route.key]?.options.title;

        // `useScrollToTop` listens for this event on the selected tab.
        function selectTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) {
            navigation.navigate(route.name);
          }
        }

        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            pressedScale={0.92}
            onPress={selectTab}
            style={[styles.tab, hasEqualTabs && styles.equalTab]}
          >
            <Icon name={TAB_ICONS[route.name] ?? 'circle'} size={23} color={color} />
            <Text variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
              {title}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10, paddingBottom: 6 },
  equalTab: { flexBasis: 0 },
}));
