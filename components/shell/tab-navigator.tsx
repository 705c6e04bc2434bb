import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadMessageCount } from '@/components/chat/use-unread-messages';
import { renderGuardedRoute } from '@/components/shell/route-guard';
import { formatBadgeCount } from '@/components/ui/badges';
import { Icon, type IconName } from '@/components/ui/icon';
import { FONTS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAppMode, type AppMode } from '@/hooks/use-session';
import { useColors } from '@/hooks/use-theme';
import type { common } from '@/i18n/ar/common';

type Tab = {
  name: string;
  label: keyof typeof common.tabs;
  icons: [idle: IconName, selected: IconName];
  modes: AppMode[];
};

const TABS: Tab[] = [
  {
    name: 'index',
    label: 'home',
    icons: ['home-outline', 'home'],
    modes: ['freelancer', 'employer'],
  },
  {
    name: 'jobs',
    label: 'jobs',
    icons: ['search-outline', 'search'],
    modes: ['freelancer', 'guest'],
  },
  { name: 'my-jobs', label: 'myJobs', icons: ['albums-outline', 'albums'], modes: ['employer'] },
  {
    name: 'freelancers',
    label: 'freelancers',
    icons: ['people-outline', 'people'],
    modes: ['guest'],
  },
  {
    name: 'contracts',
    label: 'contracts',
    icons: ['briefcase-outline', 'briefcase'],
    modes: ['freelancer', 'employer'],
  },
  {
    name: 'messages',
    label: 'messages',
    icons: ['chatbubbles-outline', 'chatbubbles'],
    modes: ['freelancer', 'employer'],
  },
  {
    name: 'queues',
    label: 'queues',
    icons: ['file-tray-full-outline', 'file-tray-full'],
    modes: ['agent'],
  },
  {
    name: 'account',
    label: 'account',
    icons: ['person-circle-outline', 'person-circle'],
    modes: ['freelancer', 'employer', 'agent', 'guest'],
  },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const mode = useAppMode();
  const unreadCount = useUnreadMessageCount();

  function getTitle({ label }: Tab): string {
    return t(`common.tabs.${label === 'account' && mode === 'guest' ? 'signIn' : label}`);
  }

  return (
    <Tabs
      screenLayout={renderGuardedRoute}
      // Guests and agents have no Home for Android's back button to return to.
      backBehavior={mode === 'guest' || mode === 'agent' ? 'none' : 'firstRoute'}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        // Five labels share a bar of fixed height. iOS enlarges one on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPOGRAPHY.label, fontFamily: FONTS.medium },
        tabBarBadgeStyle: { fontFamily: FONTS.semibold, end: -SPACING.md },
        tabBarStyle: { height: SIZES.tabBar + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          options={{
            title: getTitle(tab),
            href: tab.modes.includes(mode) ? undefined : null,
            ...(tab.name === 'messages' &&
              unreadCount > 0 && {
                tabBarBadge: formatBadgeCount(unreadCount),
                tabBarAccessibilityLabel: `${getTitle(tab)}. ${t('chat.unreadCount', { total: unreadCount })}`,
              }),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={tab.icons[focused ? 1 : 0]}
                size="lg"
                color={focused ? 'primary' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
