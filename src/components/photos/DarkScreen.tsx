import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { ThemeContext, themes } from '../../styles/theme';
import { Screen } from '../common/Screen';

/** A `Screen` that is dark in either theme, so that nothing competes with the photo. */
export function DarkScreen(screenProps: ComponentProps<typeof Screen>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.dark}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen backButton="close" {...screenProps} />
    </ThemeContext>
  );
}
