import './hermesGlobals';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

/** Runs `loadEntryPoint` and renders the component that it registers as "Trailhail". */
export function renderEntryPoint(loadEntryPoint: () => void) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  loadEntryPoint();

  expect(registerComponent).toHaveBeenLastCalledWith('Trailhail', expect.any(Function));
  const Root = registerComponent.mock.lastCall![1]();
  render(<Root />);
}
