import { apiUrl } from '../apiUrl';

/** Calls the server directly, so the controls keep working while the simulated phone is offline. */
export async function requestJson<Result>(path: string, init: RequestInit): Promise<Result> {
  const response = await fetch(apiUrl + path, init);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`${path} returned status ${response.status}: ${body}`);
  }
  return JSON.parse(body || 'null');
}

export function postJson<Result>(path: string, body: object = {}): Promise<Result> {
  return requestJson(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}
