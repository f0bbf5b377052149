interface RequestOptions {
  token?: string;
  /** Sent as JSON, unless it is `FormData`. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Creates `request(method, path, options)` for the server at `baseUrl`. */
export function createRequester(baseUrl: string) {
  return async (method: string, path: string, { token, body, headers }: RequestOptions = {}) => {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJsonRequest && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJsonRequest ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonResponse = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonResponse ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}

export type Requester = ReturnType<typeof createRequester>;
