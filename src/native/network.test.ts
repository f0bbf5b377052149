import '../../test/native/hermesGlobals';
import { DeviceEventEmitter } from 'react-native';
import { describePlatform } from '../../test/native/describePlatform';
import { handleHttpRequest } from '../../test/native/nativeNetworking';
import { createNativeNetworkService } from './network';

jest.useFakeTimers();
handleHttpRequest.mockResolvedValue({ status: 200 });

async function watchConnectivity() {
  const onChange = jest.fn();
  const unsubscribe = createNativeNetworkService('https://api.test').watchConnectivity(onChange);
  await jest.advanceTimersByTimeAsync(10);
  return { onChange, unsubscribe };
}

async function emitNetworkState(state: { isConnected: boolean; isInternetReachable?: boolean }) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', ...state });
  await jest.advanceTimersByTimeAsync(10);
}

it('reports the current connectivity first', async () => {
  const { onChange } = await watchConnectivity();

  expect(onChange).toHaveBeenLastCalledWith(true);
});

it('reports a lost connection', async () => {
  const { onChange } = await watchConnectivity();

  await emitNetworkState({ isConnected: false });

  expect(onChange).toHaveBeenLastCalledWith(false);
});

it('reports nothing after unsubscribing', async () => {
  const { onChange, unsubscribe } = await watchConnectivity();

  unsubscribe();
  await emitNetworkState({ isConnected: false });

  expect(onChange).not.toHaveBeenCalledWith(false);
});

describePlatform('android', () => {
  it('reports offline on a connection without internet access', async () => {
    const { onChange } = await watchConnectivity();

    await emitNetworkState({ isConnected: true, isInternetReachable: false });

    expect(onChange).toHaveBeenLastCalledWith(false);
  });
});

describePlatform('ios', () => {
  it("sends the reachability request only to the app's server", async () => {
    await watchConnectivity();

    await emitNetworkState({ isConnected: true });

    expect(handleHttpRequest.mock.calls.map(([{ url }]) => url)).toEqual([
      expect.stringContaining('https://api.test/health'),
    ]);
  });

  it('reports online while the first reachability request is pending', async () => {
    const { onChange } = await watchConnectivity();
    await emitNetworkState({ isConnected: false });
    handleHttpRequest.mockReturnValueOnce(new Promise(() => {}));

    await emitNetworkState({ isConnected: true });

    expect(onChange).toHaveBeenLastCalledWith(true);
  });

  it('reports offline when the reachability request fails', async () => {
    const { onChange } = await watchConnectivity();
    handleHttpRequest.mockRejectedValueOnce(new Error('The request timed out'));

    await emitNetworkState({ isConnected: true });

    expect(onChange).toHaveBeenLastCalledWith(false);
  });

  it('stays online when the server responds with 503', async () => {
    const { onChange } = await watchConnectivity();
    handleHttpRequest.mockResolvedValueOnce({ status: 503 });

    await emitNetworkState({ isConnected: true });

    expect(onChange).not.toHaveBeenCalledWith(false);
  });
});
