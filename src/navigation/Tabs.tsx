import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GuidesScreen } from '../screens/GuidesScreen';
import { PlaceFinderScreen } from '../screens/PlaceFinderScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { TripsScreen } from '../screens/TripsScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Map: PlaceFinderScreen,
    Guides: GuidesScreen,
    Trips: TripsScreen,
    Saved: SavedScreen,
    Profile: ProfileScreen,
  },
});
