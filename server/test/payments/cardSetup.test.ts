import { describe, expect, it } from 'vitest';

import { DECLINED_CARD_NUMBER } from '../../dev/cardProcessor/cardValidation.js';
import { DECLINED_RESULT } from '../../dev/cardProcessor/processorStore.js';
import { HttpPaymentGateway } from '../../src/gateways/httpPaymentGateway.js';
import { addCard, submitCardForm } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';
import { createUserFixture } from '../support/userFixture.js';

const MASTERCARD_NUMBER = '5555555555554444';

const app = await setUpTestApp();

async function openCardSetup() {
  const { token } = await createUserFixture(app);
  const { body: setup } = await app.request('POST', '/me/card-setups', { token });
  return { ...setup, token };
}

function confirmSetup(setupId: string, token: string) {
  return app.request('POST', `/me/card-setups/${setupId}/confirm`, { token });
}

describe('card setup', () => {
  it('saves the brand and the last four digits', async () => {
    const { token } = await createUserFixture(app, { paymentMethodId: null });

    const response = await addCard(app, token, MASTERCARD_NUMBER);

    expect(response.body).toMatchObject({ cardBrand: 'Mastercard', cardLast4: '4444' });
  });

  it("returns the processor's message for a declined card", async () => {
    const { token } = await createUserFixture(app);

    const response = await addCard(app, token, DECLINED_CARD_NUMBER);

    expect(response.body).toMatchObject({
      status: 402,
      userMessage: DECLINED_RESULT.declineMessage,
    });
  });

  it('returns 409 before the form is submitted', async () => {
    const { id, token } = await openCardSetup();

    expect((await confirmSetup(id, token)).body.code).toBe('card_setup_incomplete');
  });

  it('detaches the replaced card', async () => {
    const { token, paymentMethodId } = await createUserFixture(app);

    await addCard(app, token);
    await app.runJobs();

    expect(await app.processor.store.isCardDetached(paymentMethodId!)).toBe(true);
  });

  it('keeps the newer card when an earlier confirmation is repeated', async () => {
    const { token } = await createUserFixture(app);
    const { setupId } = await addCard(app, token);
    await addCard(app, token, MASTERCARD_NUMBER);

    const response = await confirmSetup(setupId, token);

    expect(response.body.cardLast4).toBe('4444');
  });

  it('returns 503 when the processor fails', async () => {
    const { token } = await createUserFixture(app);
    const instance = await app.startInstance([], {
      paymentGateway: new HttpPaymentGateway(app.processor.url, 'wrong-key'),
      logger: app.dependencies.logger.child({}, { level: 'silent' }),
    });

    const response = await instance.request('POST', '/me/card-setups', { token });

    expect(response.body).toMatchObject({ status: 503, code: 'processor_unavailable' });
  });
});

describe("the fake processor's form", () => {
  it('navigates to the return URL when a retry follows a decline', async () => {
    const { formUrl, returnUrl } = await openCardSetup();
    await submitCardForm(formUrl, { cardNumber: DECLINED_CARD_NUMBER });

    const page = await submitCardForm(formUrl);

    expect(page.url).toContain(returnUrl);
  });

  it.each([
    [{ cardNumber: DECLINED_CARD_NUMBER }, DECLINED_RESULT.declineMessage],
    [{ cardNumber: '4242 4242 4242 4241' }, 'Check the number'],
    [{ expiry: '01/20' }, 'Enter a future date'],
    [{ cvc: '1' }, 'Enter the 3 or 4 digits'],
  ])('explains %o', async (fields, expectedText) => {
    const { formUrl } = await openCardSetup();

    expect((await submitCardForm(formUrl, fields)).html).toContain(expectedText);
  });

  it('escapes the text that it shows again', async () => {
    const { formUrl } = await openCardSetup();

    const page = await submitCardForm(formUrl, { cardNumber: '"><b>' });

    expect(page.html).toContain('&quot;&gt;&lt;b&gt;');
  });
});
