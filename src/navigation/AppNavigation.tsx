import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { navigationRef } from '../lib/navigationRef';
import { useTheme } from '../styles/theme';
import { BackgroundTasks } from './BackgroundTasks';
import { RootStack } from './RootStack';

const RootNavigator = RootStack.getComponent();

export function AppNavigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    (): Theme => ({
      fonts: DefaultTheme.fonts,
      dark: scheme === 'dark',
      colors: {
        primary: colors.secondary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
  return (
    <>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
      <BackgroundTasks />
    </>
  );
}
