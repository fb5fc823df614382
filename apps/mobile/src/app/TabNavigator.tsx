import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LinksScreen } from '../features/links/LinksScreen';
import { RemindersScreen } from '../features/reminders/RemindersScreen';
import { useReminderNotifications } from '../features/reminders/use-reminder-notifications';
import { useIncomingPdfs } from '../features/scanner/use-incoming-pdfs';
import { useInterruptedScan } from '../features/scanner/use-interrupted-scan';
import { ProfileScreen } from '../features/settings/ProfileScreen';
import { TimelineScreen } from '../features/timeline/TimelineScreen';
import { VaultScreen } from '../features/vault/VaultScreen';
import type { TabParamList } from '../navigation/routes';
import type { IconName } from '../ui/icons';
import { TabBarIcon } from '../ui/TabBarIcon';
import { getTabScreenOptions } from '../ui/theme/navigation-theme';
import { useTheme } from '../ui/theme/use-theme';

const Tab = createBottomTabNavigator<TabParamList>();

/** In the order of the tab bar. */
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Timeline: 'milestone',
  Vault: 'folder-lock',
  Links: 'link',
  Reminders: 'bell',
  Profile: 'user',
};
const TAB_NAMES = Object.keys(TAB_ICONS);

export function TabNavigator() {
  const { t } = useTranslation();
  const theme = useTheme();
  useIncomingPdfs();
  useInterruptedScan();
  useReminderNotifications();

  // React Navigation's label for iOS is always English. TalkBack reads the role by itself.
  function getAccessibilityLabel(name: keyof TabParamList): string | undefined {
    if (Platform.OS !== 'ios') return undefined;
    return t('navigation.tabLabel', {
      title: t(`navigation.titles.${name}`),
      tabNumber: TAB_NAMES.indexOf(name) + 1,
      tabCount: TAB_NAMES.length,
    });
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...getTabScreenOptions(theme),
        title: t(`navigation.titles.${route.name}`),
        tabBarAccessibilityLabel: getAccessibilityLabel(route.name),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({ focused }) => (
          <TabBarIcon name={TAB_ICONS[route.name]} isFocused={focused} />
        ),
      })}
    >
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Vault" component={VaultScreen} />
      <Tab.Screen name="Links" component={LinksScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
