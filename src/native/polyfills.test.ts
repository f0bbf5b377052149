import '../../test/native/hermesGlobals';
import './polyfills';
import ReconnectingWebSocket from 'partysocket/ws';
import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../test/native/nativeModules';

it('fills an array with random values', () => {
  const bytes = crypto.getRandomValues(new Uint8Array(16));

  expect(bytes).not.toEqual(new Uint8Array(16));
});

it("delivers a message from React Native's WebSocket through partysocket", async () => {
  jest.useFakeTimers();
  const receivedMessages: string[] = [];
  const socket = new ReconnectingWebSocket('wss://api.test/ws', [], { WebSocket });
  socket.addEventListener('message', ({ data }) => receivedMessages.push(data));
  await jest.advanceTimersByTimeAsync(0);
  const socketId = nativeModules.WebSocketModule.connect.mock.lastCall.at(-1);

  DeviceEventEmitter.emit('websocketOpen', { id: socketId });
  DeviceEventEmitter.emit('websocketMessage', { id: socketId, type: 'text', data: 'pong' });

  expect(receivedMessages).toEqual(['pong']);
});
