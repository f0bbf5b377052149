/** Mocks the native HTTP client, so that React Native's own fetch and XMLHttpRequest run. */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { mockEventEmitterMethods } from './nativeModules';

interface NativeHttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; formData?: object[] };
}

/** Receives every request. It rejects, as when offline, unless a test gives it a response. */
export const handleHttpRequest = jest
  .fn<Promise<{ status: number; json?: unknown }>, [NativeHttpRequest]>()
  .mockRejectedValue(new Error('The network is unreachable'));

const textByBlobId = new Map<string, string>();
let lastIosRequestId = 0;

async function completeRequest(requestId: number, request: NativeHttpRequest) {
  try {
    const { status, json } = await handleHttpRequest(request);
    const text = JSON.stringify(json) ?? '';
    const blob = { blobId: `response-${requestId}`, offset: 0, size: text.length };
    textByBlobId.set(blob.blobId, text);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, {}, request.url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, blob]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
  } catch (error) {
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, String(error)]);
  }
}

function sendIosRequest(request: NativeHttpRequest, onRequestId: (requestId: number) => void) {
  lastIosRequestId += 1;
  onRequestId(lastIosRequestId);
  void completeRequest(lastIosRequestId, request);
}

function sendAndroidRequest(
  method: string,
  url: string,
  requestId: number,
  headerEntries: [string, string][],
  data: NativeHttpRequest['data'],
) {
  void completeRequest(requestId, {
    method,
    url,
    headers: Object.fromEntries(headerEntries),
    data,
  });
}

Object.assign(NativeModules, {
  Networking: {
    ...mockEventEmitterMethods(),
    sendRequest: Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest,
    abortRequest: jest.fn(),
  },
  FileReaderModule: {
    readAsText: async ({ blobId }: { blobId: string }) => textByBlobId.get(blobId),
    readAsDataURL: async ({ blobId }: { blobId: string }) =>
      `data:application/json;base64,${btoa(textByBlobId.get(blobId))}`,
  },
});
