import { loadEntryPoint, renderEntryPoint } from './renderEntryPoint';
import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { resolveDevelopmentUrl } from '../../dev/phone/developmentHost';
import { describePlatform } from './describePlatform';

const FORM_URL = 'http://127.0.0.1:4001/forms/1';

function setBundleUrl(scriptURL: string) {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
}

setBundleUrl('http://localhost:8081/dev/index.bundle');
loadEntryPoint('dev/index.js');

it('shows the Welcome screen on the first launch', async () => {
  renderEntryPoint();

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it('leaves a URL that is not on loopback unchanged', () => {
  setBundleUrl('http://192.0.2.7:8081/dev/index.bundle');

  expect(resolveDevelopmentUrl('https://cards.test/forms/1')).toBe('https://cards.test/forms/1');
});

describePlatform('ios', () => {
  it("replaces loopback with Metro's host", () => {
    setBundleUrl('http://192.0.2.7:8081/dev/index.bundle');

    expect(resolveDevelopmentUrl(FORM_URL)).toBe('http://192.0.2.7:4001/forms/1');
  });
});

describePlatform('android', () => {
  it('uses localhost, which adb forwards', () => {
    expect(resolveDevelopmentUrl(FORM_URL)).toBe('http://localhost:4001/forms/1');
  });
});
