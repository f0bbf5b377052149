import { createFakeNetwork, createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { fetchUser } from './account';
import { createApiClient } from './apiClient';
import { getErrorMessage, NetworkError } from './apiErrors';

function createClientFixture(respond) {
  const network = createFakeNetwork({ 'GET /me': respond });
  const getToken = jest.fn(() => 'token-1');
  const onTokenRefused = jest.fn();
  const api = createApiClient({ apiUrl: 'https://api.test', network, getToken, onTokenRefused });
  return { network, getToken, onTokenRefused, sendRequest: () => fetchUser(api).catch((e) => e) };
}

afterEach(() => jest.useRealTimers());

it('sends the session token', async () => {
  const { network, sendRequest } = createClientFixture({});

  await sendRequest();

  expect(network.requests[0].token).toBe('token-1');
});

it('times out at 8 s', async () => {
  jest.useFakeTimers();
  const onSettled = jest.fn();
  createClientFixture(() => new Promise(() => {}))
    .sendRequest()
    .then(onSettled);

  await jest.advanceTimersByTimeAsync(7999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onSettled).toHaveBeenCalledWith(expect.any(NetworkError));
});

it('reports a refused token', async () => {
  const { onTokenRefused, sendRequest } = createClientFixture(createProblemResponse(401));

  await sendRequest();

  expect(onTokenRefused).toHaveBeenCalled();
});

it('ignores a late 401 for a token that has been replaced', async () => {
  const { getToken, onTokenRefused, sendRequest } = createClientFixture(() => {
    getToken.mockReturnValue('token-2');
    return createProblemResponse(401);
  });

  await sendRequest();

  expect(onTokenRefused).not.toHaveBeenCalled();
});

it('keeps the session after a network failure', async () => {
  const { network, onTokenRefused, sendRequest } = createClientFixture({});
  network.setOnline(false);

  await sendRequest();

  expect(onTokenRefused).not.toHaveBeenCalled();
});

it("describes a proxy's HTML error page without its markup or status", async () => {
  const { sendRequest } = createClientFixture(new Response('<h1>502</h1>', { status: 502 }));

  expect(getErrorMessage(await sendRequest())).toBe(
    'Something went wrong on our end. Please try again.',
  );
});
