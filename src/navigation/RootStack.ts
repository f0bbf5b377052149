import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddCardScreen } from '../screens/AddCardScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { EditDetailsScreen } from '../screens/EditDetailsScreen';
import { EmergencyScreen } from '../screens/EmergencyScreen';
import { GuideProfileScreen } from '../screens/GuideProfileScreen';
import { HikePlannerScreen } from '../screens/HikePlannerScreen';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetailScreen';
import { PlacePickerScreen } from '../screens/PlacePickerScreen';
import { RequestTripScreen } from '../screens/RequestTripScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpCardScreen } from '../screens/SignUpCardScreen';
import { SignUpDetailsScreen } from '../screens/SignUpDetailsScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { TripGalleryScreen } from '../screens/TripGalleryScreen';
import { TripScreen } from '../screens/TripScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useSessionStage, type SessionStage } from '../stores/sessionStore';
import { Tabs } from './Tabs';

function createStageCondition(stage: SessionStage): () => boolean {
  return function useIsAtStage(): boolean {
    return useSessionStage() === stage;
  };
}

// Native modal presentation would cover the toasts, so these screens only slide up like modals.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

export const RootStack = createNativeStackNavigator({
  // The full-screen back swipe of iOS 26 would compete with maps and photo pagers.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    SignedOut: {
      if: createStageCondition('signedOut'),
      screens: {
        Welcome: WelcomeScreen,
        SignUp: SignUpScreen,
        SignIn: SignInScreen,
        PasswordReset: PasswordResetScreen,
      },
    },
    NeedsDetails: {
      if: createStageCondition('needsDetails'),
      screens: { SignUpDetails: SignUpDetailsScreen },
    },
    NeedsCard: {
      if: createStageCondition('needsCard'),
      screens: { SignUpCard: SignUpCardScreen },
    },
    Ready: {
      if: createStageCondition('ready'),
      screens: {
        Tabs,
        PlaceDetail: PlaceDetailScreen,
        HikePlanner: HikePlannerScreen,
        GuideProfile: GuideProfileScreen,
        PlacePicker: PlacePickerScreen,
        RequestTrip: RequestTripScreen,
        Trip: { screen: TripScreen, options: SLIDE_UP },
        Chat: ChatScreen,
        Camera: { screen: CameraScreen, options: SLIDE_UP },
        TripGallery: TripGalleryScreen,
        PhotoViewer: { screen: PhotoViewerScreen, options: { animation: 'fade' } },
        AddCard: AddCardScreen,
        EditDetails: EditDetailsScreen,
        Credits: CreditsScreen,
      },
    },
    // Emergency stays open when the session expires underneath it.
    AnyStage: {
      screens: {
        // A finger that drifts during the hold must not start a back swipe.
        Emergency: { screen: EmergencyScreen, options: { ...SLIDE_UP, gestureEnabled: false } },
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
