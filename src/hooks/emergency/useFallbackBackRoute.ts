import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Inserts the stack's first screen when an expiring session removes those below the caller. */
export function useFallbackBackRoute(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) => {
        const [name] = state.routeNames;
        if (name && state.routes.length === 1) {
          const routes = [{ key: name, name }, ...state.routes];
          navigation.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
        }
      }),
    [navigation],
  );
}
