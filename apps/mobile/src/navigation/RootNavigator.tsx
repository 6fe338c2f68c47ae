import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { usePreferences } from '../hooks/preferences';
import { useDependencies } from '../hooks/useDependencies';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ArtistDetailScreen } from '../screens/artistDetail/ArtistDetailScreen';
import { ArtistEditorScreen } from '../screens/artistEditor/ArtistEditorScreen';
import { ArtistsAndVenuesScreen } from '../screens/artistsAndVenues/ArtistsAndVenuesScreen';
import { AugmentedRealityScreen } from '../screens/augmentedReality/AugmentedRealityScreen';
import { EventDetailScreen } from '../screens/eventDetail/EventDetailScreen';
import { EventEditorScreen } from '../screens/eventEditor/EventEditorScreen';
import { EventSelectionScreen } from '../screens/eventSelection/EventSelectionScreen';
import { FlyOverScreen } from '../screens/flyOver/FlyOverScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { MergeRecordScreen } from '../screens/mergeRecord/MergeRecordScreen';
import { NearbyVenuesScreen } from '../screens/nearbyVenues/NearbyVenuesScreen';
import { NewCredentialsScreen } from '../screens/newCredentials/NewCredentialsScreen';
import { PhotoGridScreen } from '../screens/photoGrid/PhotoGridScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PositionPickerScreen } from '../screens/positionPicker/PositionPickerScreen';
import { RankingScreen } from '../screens/ranking/RankingScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TourDetailScreen } from '../screens/tourDetail/TourDetailScreen';
import { VenueDetailScreen } from '../screens/venueDetail/VenueDetailScreen';
import { VenueEditorScreen } from '../screens/venueEditor/VenueEditorScreen';
import { VenueListScreen } from '../screens/venueList/VenueListScreen';
import { VenueSearchScreen } from '../screens/venueSearch/VenueSearchScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { YearInReviewScreen } from '../screens/yearInReview/YearInReviewScreen';
import type { RootStackParameters } from './routes/routeParameters';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParameters>();

/** The hero header's buttons have their own backgrounds. */
const HERO_OPTIONS = {
  title: '',
  headerTransparent: true,
  headerLeftBackgroundVisible: false,
  headerRightBackgroundVisible: false,
};

export function RootNavigator(): ReactNode {
  const { hideSplashScreen } = useDependencies();
  const { hasSeenWelcome } = usePreferences();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          // From iOS 26, a back swipe can start anywhere, where it would compete with the rows' swipe actions.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Group screenOptions={{ headerShown: false }}>
          {hasSeenWelcome ? (
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ title: 'Back' }} />
          ) : (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          )}
        </Stack.Group>

        <Stack.Group screenOptions={HERO_OPTIONS}>
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="ArtistDetail" component={ArtistDetailScreen} />
          <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
          <Stack.Screen name="TourDetail" component={TourDetailScreen} />
        </Stack.Group>

        <Stack.Screen
          name="ArtistsAndVenues"
          component={ArtistsAndVenuesScreen}
          options={{ title: 'Artists and venues' }}
        />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
          options={{ title: 'Recently deleted' }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: '' }} />
        <Stack.Screen name="NewCredentials" component={NewCredentialsScreen} options={{ title: '' }} />
        <Stack.Screen name="PhotoGrid" component={PhotoGridScreen} options={{ title: 'Photos' }} />
        <Stack.Screen
          name="VenueList"
          component={VenueListScreen}
          options={({ route }) => ({
            title: route.params.venueIds === 'unlocated' ? 'Not on the map yet' : 'Venues here',
          })}
        />
        <Stack.Screen
          name="NearbyVenues"
          component={NearbyVenuesScreen}
          options={{ title: 'Venues near you' }}
        />
        <Stack.Screen
          name="Ranking"
          component={RankingScreen}
          options={({ route }) => ({
            title: `Top ${route.params.type} ${route.params.filter.year ?? ''}`.trim(),
          })}
        />
        <Stack.Screen
          name="EventSelection"
          component={EventSelectionScreen}
          options={({ route }) => ({ title: route.params.title })}
        />

        <Stack.Group screenOptions={{ headerShown: false, animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="FlyOver" component={FlyOverScreen} />
          <Stack.Screen name="AugmentedReality" component={AugmentedRealityScreen} />
        </Stack.Group>

        <Stack.Group screenOptions={{ presentation: 'modal', title: '', headerBackVisible: false }}>
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="VenueSearch" component={VenueSearchScreen} />
          <Stack.Screen name="VenueEditor" component={VenueEditorScreen} />
          <Stack.Screen
            name="PositionPicker"
            component={PositionPickerScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="ArtistEditor" component={ArtistEditorScreen} />
          <Stack.Screen name="MergeRecord" component={MergeRecordScreen} />
          <Stack.Screen name="YearInReview" component={YearInReviewScreen} />
          <Stack.Screen name="Import" component={ImportScreen} options={{ gestureEnabled: false }} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
