import { z } from 'zod';

import { SECOND_MS } from '../clock.js';
import {
  type CardSetupResult,
  cardSetupResultSchema,
  type ChargeRequest,
  type ChargeResult,
  chargeResultSchema,
  type HostedForm,
  hostedFormSchema,
  type PaymentGateway,
  PaymentGatewayError,
} from './paymentGateway.js';

/** Shorter than the app's own 8 s timeout, so that the app receives this server's error. */
const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;

async function readResponseBody(response: Response): Promise<unknown> {
  const text = await response.text();
  if (response.status === 204 || response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`unexpected status ${response.status}`);
  }
  return JSON.parse(text);
}

/** A client for the processor contract in docs/payments.md. */
export class HttpPaymentGateway implements PaymentGateway {
  constructor(
    private readonly apiUrl: string,
    private readonly apiKey: string,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {}

  createCardSetup(): Promise<HostedForm> {
    return this.sendRequest('POST', '/card-setups', hostedFormSchema);
  }

  confirmCardSetup(setupId: string): Promise<CardSetupResult> {
    const path = `/card-setups/${encodeURIComponent(setupId)}/confirm`;
    return this.sendRequest('POST', path, cardSetupResultSchema);
  }

  createCharge(request: ChargeRequest): Promise<ChargeResult> {
    return this.sendRequest('POST', '/charges', chargeResultSchema, request);
  }

  findCharge(idempotencyKey: string): Promise<ChargeResult | null> {
    return this.sendRequest('GET', `/charges/${idempotencyKey}`, chargeResultSchema.nullable());
  }

  async detachCard(paymentMethodId: string): Promise<void> {
    const path = `/payment-methods/${encodeURIComponent(paymentMethodId)}`;
    await this.sendRequest('DELETE', path, z.unknown());
  }

  private async sendRequest<Result>(
    method: string,
    path: string,
    resultSchema: z.ZodType<Result>,
    body?: object,
  ): Promise<Result> {
    try {
      const response = await fetch(this.apiUrl.replace(/\/$/, '') + path, {
        method,
        headers: {
          Authorization: `Bearer ${this.apiKey}`,
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(this.timeoutMs),
      });
      return resultSchema.parse(await readResponseBody(response));
    } catch (error) {
      throw new PaymentGatewayError(`${method} ${path} failed`, { cause: error });
    }
  }
}
