import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/text/Icon';
import { useTheme } from '../components/theme';
import { ConcertsScreen } from '../screens/concerts/ConcertsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import type { TabParameters } from './routes/routeParameters';

const Tab = createBottomTabNavigator<TabParameters>();
const TAB_BAR_HEIGHT = 56;

function getTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />,
  };
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11 },
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Concerts" component={ConcertsScreen} options={getTabOptions(Ticket)} />
      <Tab.Screen name="Map" component={MapScreen} options={getTabOptions(MapIcon)} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} options={getTabOptions(ChartColumn)} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={getTabOptions(Settings)} />
    </Tab.Navigator>
  );
}
