import { expect, it } from 'vitest';

import { DEV_PAYMENT_API_KEY } from '../../dev/credentials.js';
import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { HttpPaymentGateway } from '../../src/gateways/httpPaymentGateway.js';
import { PaymentGatewayError } from '../../src/gateways/paymentGateway.js';
import { sendDueCharges } from '../../src/modules/payments/chargeWorker.js';
import { addCard } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';
import { createTripFixture } from '../support/tripFixture.js';
import { completePaidTrip, completeTrip, listCapturedAmounts, postTip } from './paymentScenario.js';

const app = await setUpTestApp();

async function failChargeAttempt(apiKey: string) {
  const paymentGateway = new HttpPaymentGateway(app.processor.url, apiKey, SECOND_MS);
  await expect(sendDueCharges({ ...app.dependencies, paymentGateway })).rejects.toThrow(
    PaymentGatewayError,
  );
}

async function captureWithoutReply() {
  await app.processor.store.enqueueChargeOutcome('timeout');
  await failChargeAttempt(DEV_PAYMENT_API_KEY);
}

async function runNextAttempt() {
  app.clock.advance(10 * SECOND_MS);
  await app.runJobs();
}

it('leaves a fare pending after a timeout', async () => {
  const trip = await completeTrip(app);

  await captureWithoutReply();

  expect((await trip.getTrip()).chargeStatus).toBe('pending');
});

it('captures a fare once when the reply is lost', async () => {
  const trip = await completeTrip(app);

  await captureWithoutReply();
  await runNextAttempt();

  expect((await trip.getTrip()).chargeStatus).toBe('succeeded');
  expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
});

it('captures a cancellation fee once when the reply is lost', async () => {
  const trip = await createTripFixture(app, { status: 'accepted' });
  app.clock.advance(6 * MINUTE_MS);
  await app.request('POST', `/trips/${trip.id}/cancel`, {
    token: trip.user.token,
    body: { expectedFeeCents: 1500 },
  });

  await captureWithoutReply();
  await runNextAttempt();

  expect((await trip.getTrip()).chargeStatus).toBe('succeeded');
  expect(await listCapturedAmounts(app, trip)).toEqual([1500]);
});

it('captures a tip once when the reply is lost', async () => {
  const trip = await completePaidTrip(app);
  await postTip(app, trip);

  await captureWithoutReply();
  await runNextAttempt();

  expect((await trip.getTrip()).tipStatus).toBe('succeeded');
  expect(await listCapturedAmounts(app, trip)).toEqual([7500, 1500]);
});

it('captures a fare once when the card is updated after a lost reply', async () => {
  const trip = await completeTrip(app);
  await captureWithoutReply();

  await addCard(app, trip.user.token);
  await runNextAttempt();

  expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
});

it('sends a charge again when the processor has no record of it', async () => {
  const trip = await completeTrip(app);

  await failChargeAttempt('wrong-key');
  await runNextAttempt();

  expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
});
