import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { createGuideLocationFixture } from '../../test/fixtures/tripFixture';
import { REQUEST_TIMEOUT_MS } from './apiClient';
import { HEARTBEAT_INTERVAL_MS, TripSocket } from './tripSocket';

const SCRIPTED_FRAMES = [9.8, 9.7, 9.6].map((distanceMi) => ({
  type: 'guide.location',
  tripId: 'trip-1',
  ...createGuideLocationFixture({ distanceMi }),
}));

let server: WebSocketServer;
let client: TripSocket;
let attemptTimes: number[];
const onTokenRefused = jest.fn();

class RecordingWebSocket extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    attemptTimes.push(Date.now());
  }
}

function waitForConnectionChange() {
  return new Promise((resolve) => client.onConnectionChange(resolve));
}

function collectFrames(frameCount: number) {
  const frames = [];
  return new Promise((resolve) =>
    client.onFrame((frame) => frames.push(frame) === frameCount && resolve(frames)),
  );
}

async function readFrame(connection) {
  const [data] = await once(connection, 'message');
  return JSON.parse(data);
}

/** Runs the client's next timer, which starts an attempt, and returns the server's end of it. */
async function acceptNextAttempt() {
  const accepted = new Promise((resolve) =>
    server.once('connection', (connection, request) =>
      readFrame(connection).then((firstFrame) => resolve({ connection, request, firstFrame })),
    ),
  );
  await jest.advanceTimersToNextTimerAsync();
  return accepted;
}

function connectClient() {
  client.connect({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'session-token',
    WebSocket: RecordingWebSocket,
    onTokenRefused,
  });
  return acceptNextAttempt();
}

async function sendPong(connection) {
  connection.send(JSON.stringify({ type: 'pong' }));
  await collectFrames(1);
}

async function dropConnection(connection) {
  connection.terminate();
  await waitForConnectionChange();
}

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  client = new TripSocket();
  attemptTimes = [];
  onTokenRefused.mockClear();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  client.disconnect();
  server.clients.forEach((connection) => connection.terminate());
  server.close();
  jest.useRealTimers();
});

it('sends the token as a subprotocol and not in the URL', async () => {
  const { request } = await connectClient();

  expect(request.url).toBe('/ws');
  expect(request.headers['sec-websocket-protocol']).toBe('bearer,session-token');
});

it('delivers scripted points in order', async () => {
  const { connection } = await connectClient();

  SCRIPTED_FRAMES.forEach((frame) => connection.send(JSON.stringify(frame)));

  expect(await collectFrames(3)).toEqual(SCRIPTED_FRAMES);
});

it('continues delivering to the same listener after the connection drops', async () => {
  const { connection } = await connectClient();
  const frames = collectFrames(1);

  await dropConnection(connection);
  (await acceptNextAttempt()).connection.send(JSON.stringify(SCRIPTED_FRAMES[0]));

  expect(await frames).toEqual([SCRIPTED_FRAMES[0]]);
});

it('doubles the delay between reconnects that do not last', async () => {
  await dropConnection((await connectClient()).connection);
  await dropConnection((await acceptNextAttempt()).connection);
  await acceptNextAttempt();

  const [first, second, third] = attemptTimes;
  expect(second - first).toBeGreaterThanOrEqual(500);
  expect((third - second) / (second - first)).toBeCloseTo(2, 1);
});

it('pings on connect and then at each heartbeat interval', async () => {
  const { connection, firstFrame } = await connectClient();
  await sendPong(connection);

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect([firstFrame, await readFrame(connection)]).toEqual([{ type: 'ping' }, { type: 'ping' }]);
});

it('replaces a connection that does not answer a ping', async () => {
  await connectClient();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 10);

  expect(attemptTimes).toHaveLength(2);
});

it('reports close code 4401 and does not reconnect', async () => {
  const { connection } = await connectClient();

  connection.close(4401);
  await waitForConnectionChange();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onTokenRefused).toHaveBeenCalledTimes(1);
  expect(attemptTimes).toHaveLength(1);
});

it('does not treat a dropped connection as a refused token', async () => {
  await dropConnection((await connectClient()).connection);

  expect(onTokenRefused).not.toHaveBeenCalled();
});

it('discards a frame that is sent while disconnected', async () => {
  await dropConnection((await connectClient()).connection);

  const isSent = client.sendFrame({ type: 'chat.send', tripId: 'a', clientId: 'b', body: 'Hi' });

  expect(isSent).toBe(false);
  expect((await acceptNextAttempt()).firstFrame).toEqual({ type: 'ping' });
});

it('does not reconnect after disconnect', async () => {
  await dropConnection((await connectClient()).connection);

  client.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptTimes).toHaveLength(1);
});
