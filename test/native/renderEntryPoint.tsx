import './hermesGlobals';
import { render } from '@testing-library/react-native';
import { AppRegistry, type ComponentProvider } from 'react-native';

const providerByAppName = new Map<string, ComponentProvider>();

jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((appName, provider) => {
  providerByAppName.set(appName, provider);
  return appName;
});

/**
 * Loads `entryPath`, relative to the project root. Call it outside any test, because transforming
 * the app and its libraries can exceed the test timeout.
 */
export function loadEntryPoint(entryPath: string) {
  jest.requireActual(`../../${entryPath}`);
}

/** Renders the component that the loaded entry point has registered. */
export function renderEntryPoint() {
  const Root = providerByAppName.get('Trailhail')!();
  render(<Root />);
}
