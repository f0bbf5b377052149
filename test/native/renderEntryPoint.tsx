import './hermesGlobals';
import { render } from '@testing-library/react-native';
import { AppRegistry, type ComponentProvider } from 'react-native';

const providerByAppName = new Map<string, ComponentProvider>();

jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((appName, provider) => {
  providerByAppName.set(appName, provider);
  return appName;
});

/** Loads `entryPath`, relative to the project root, and renders the component that it registers. */
export function renderEntryPoint(entryPath: string) {
  jest.requireActual(`../../${entryPath}`);
  const Root = providerByAppName.get('Trailhail')!();
  render(<Root />);
}
