import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../hooks/useTranslate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TAB_BAR_HEIGHT, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', titleKey: 'common.tabs.convert', icon: 'sparkles' },
  { routeName: 'history', titleKey: 'common.tabs.history', icon: 'time' },
  { routeName: 'settings', titleKey: 'common.tabs.settings', icon: 'settings' },
] as const;

export function TabsLayout(): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surface,
          elevation: 0,
        },
        tabBarButton: (button) => (
          <Touchable
            role="tab"
            aria-label={button['aria-label']}
            aria-selected={button['aria-selected']}
            onPress={button.onPress}
            style={button.style}
          >
            {button.children}
          </Touchable>
        ),
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: translate(titleKey),
            tabBarAccessibilityLabel: translate(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'textSecondary'}
              />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant="caption"
                weight="semibold"
                color={focused ? 'accent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
