import type { AlertQueue, QueuedAlert } from '../offline/alertQueue';
import { unwrapResponse, type ApiClient } from './apiClient';
import { hasErrorCode } from './apiErrors';

/** Posts `alert` and records its state in `queue`. A repeat returns the current state. */
export async function sendAlert(
  api: ApiClient,
  queue: AlertQueue,
  { clientId, emergencyToken, createdAt, tripId, position }: QueuedAlert,
): Promise<void> {
  try {
    const { acknowledgedAt } = await unwrapResponse(
      api.POST('/emergency', {
        headers: { Authorization: `Bearer ${emergencyToken}` },
        body: { clientId, createdAt, tripId, lat: null, lon: null, accuracyM: null, ...position },
      }),
    );
    await queue.updateItem(clientId, {
      status: acknowledgedAt ? 'acknowledged' : 'delivered',
      sentLocatedAt: position?.locatedAt ?? null,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
    // The account is deleted, or the token has expired. Retrying would block later users' alerts.
    await queue.updateItem(clientId, { status: 'refused' });
  }
}
