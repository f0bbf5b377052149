import { FakeWebSocket } from './FakeWebSocket';

export interface FakeRequest {
  route: string;
  query: URLSearchParams;
  body: unknown;
  token: string | undefined;
}

/** A JSON body, a `Response`, or a function of the request that returns or resolves to either. */
type FakeResponder = object | ((request: FakeRequest) => unknown);

export function createProblemResponse(status: number, problem: object = {}) {
  return Response.json({ status, ...problem }, { status });
}

async function readBody(request: Request) {
  return request.headers.get('Content-Type')?.startsWith('multipart/')
    ? Object.fromEntries(await request.formData())
    : JSON.parse((await request.text()) || 'null');
}

/** Answers requests by route, such as `'GET /me'`. An unknown route answers 404. */
export function createFakeNetwork(initialRoutes: Record<string, FakeResponder> = {}) {
  const routes = { ...initialRoutes };
  const requests: FakeRequest[] = [];
  const sockets: FakeWebSocket[] = [];
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  async function respond(request: Request) {
    const url = new URL(request.url);
    const fakeRequest = {
      route: `${request.method} ${url.pathname}`,
      query: url.searchParams,
      body: await readBody(request),
      token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    requests.push(fakeRequest);
    const responder = routes[fakeRequest.route] ?? createProblemResponse(404);
    const result = typeof responder === 'function' ? await responder(fakeRequest) : responder;
    return result instanceof Response ? result.clone() : Response.json(result);
  }

  return {
    routes,
    requests,
    sockets,
    listRequests: (route: string) => requests.filter((request) => request.route === route),
    setOnline(value: boolean) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
    fetch(request: Request, init?: RequestInit) {
      return new Promise<Response>((resolve, reject) => {
        init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        if (isOnline) {
          respond(request).then(resolve, reject);
        } else {
          reject(new TypeError('Network request failed'));
        }
      });
    },
    WebSocket: class extends FakeWebSocket {
      constructor(url: string, protocols?: string | string[]) {
        super(url, protocols);
        sockets.push(this);
      }
    },
    watchConnectivity(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
  };
}
