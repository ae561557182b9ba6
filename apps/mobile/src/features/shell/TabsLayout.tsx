import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { typography, useTheme } from '@/theme';

const TAB_BAR_HEIGHT = 58;

function buildTabOptions(title: string, icon: IconName) {
  return {
    title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />
    ),
  };
}

export function TabsLayout(): ReactElement {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: typography.small,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={buildTabOptions(t('common.tabs.classes'), 'account-group')}
      />
      <Tabs.Screen
        name="timer"
        options={buildTabOptions(t('common.tabs.timer'), 'timer-outline')}
      />
      <Tabs.Screen
        name="settings"
        options={buildTabOptions(t('common.tabs.settings'), 'cog-outline')}
      />
    </Tabs>
  );
}
