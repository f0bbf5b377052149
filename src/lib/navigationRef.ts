import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates, and reads the current route, from code outside the screens. */
export const navigationRef = createNavigationContainerRef();
