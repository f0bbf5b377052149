import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { nativeModules } from '../../test/native/nativeModules';
import { NativeCardFormView } from './NativeCardFormView';

const FORM_URL = 'https://cards.test/setups/1';
const RETURN_URL = 'trailhail://card-saved';
const callbacks = { onLoad: jest.fn(), onReturn: jest.fn(), onError: jest.fn() };

function getNativeWebView() {
  return screen.UNSAFE_root.find(({ type }) => String(type) === 'RNCWebView');
}

function emitWebViewEvent(eventName: string, nativeEvent = {}) {
  fireEvent(getNativeWebView(), eventName, {
    nativeEvent: { url: FORM_URL, ...nativeEvent },
    persist: jest.fn(),
    preventDefault: jest.fn(),
    isDefaultPrevented: () => true,
  });
}

/** Returns whether the view allowed the navigation. */
function requestNavigation(url: string): boolean {
  emitWebViewEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  return nativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

beforeEach(() => {
  render(<NativeCardFormView formUrl={FORM_URL} returnUrl={RETURN_URL} {...callbacks} />);
});

it('loads the form without persisting cookies or pages', () => {
  expect(getNativeWebView().props).toMatchObject({ newSource: { uri: FORM_URL }, incognito: true });
});

it('reports that the form has loaded', () => {
  emitWebViewEvent('loadingFinish');

  expect(callbacks.onLoad).toHaveBeenCalledTimes(1);
});

it('intercepts the return URL, with or without a query', () => {
  expect(requestNavigation(`${RETURN_URL}?setup=1`)).toBe(false);
  expect(callbacks.onReturn).toHaveBeenCalledTimes(1);
});

it('reports a repeated return once', () => {
  requestNavigation(RETURN_URL);
  requestNavigation(RETURN_URL);

  expect(callbacks.onReturn).toHaveBeenCalledTimes(1);
});

it('ignores the load error that follows the return', () => {
  requestNavigation(RETURN_URL);

  emitWebViewEvent('loadingError', { url: RETURN_URL });

  expect(callbacks.onError).not.toHaveBeenCalled();
});

it("allows a bank's verification page", () => {
  expect(requestNavigation('https://bank.test/verify')).toBe(true);
});

it.each(['file:///app/documents/photo.jpg', 'intent://scan'])('blocks %s', (url) => {
  expect(requestNavigation(url)).toBe(false);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('reports a network error', () => {
  emitWebViewEvent('loadingError');

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
});

it('reports an error, and no load, when the form responds with 404', () => {
  emitWebViewEvent('httpError', { statusCode: 404 });
  emitWebViewEvent('loadingFinish');

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
  expect(callbacks.onLoad).not.toHaveBeenCalled();
});

it("keeps showing the processor's page when a submitted card is declined", () => {
  emitWebViewEvent('loadingFinish');

  emitWebViewEvent('httpError', { statusCode: 402 });

  expect(callbacks.onError).not.toHaveBeenCalled();
});

it('reports an error when the processor fails after submission', () => {
  emitWebViewEvent('loadingFinish');

  emitWebViewEvent('httpError', { statusCode: 502 });

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
});

it('reports an error when the web content process ends', () => {
  emitWebViewEvent(Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone');

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
});
