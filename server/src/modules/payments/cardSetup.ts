import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import { lockUser, updateUser } from '../users/queries.js';
import { enqueueCardDetachment } from './cardDetachment.js';
import { publishChargeChange } from './chargeEvents.js';
import { retryUnpaidCharges } from './charges.js';
import type { CardSetup } from './schemas.js';

interface Card {
  paymentMethodId: string;
  cardBrand: string;
  cardLast4: string;
}

export async function createCardSetup(
  { db, clock, paymentGateway }: Dependencies,
  userId: string,
): Promise<CardSetup> {
  const { id: processorSetupId, formUrl, returnUrl } = await paymentGateway.createCardSetup();
  const { id } = await db
    .insertInto('cardSetups')
    .values({ userId, processorSetupId, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, formUrl, returnUrl };
}

async function fetchSubmittedCard(
  { paymentGateway }: Dependencies,
  processorSetupId: string,
): Promise<Card> {
  const result = await paymentGateway.confirmCardSetup(processorSetupId);
  if (result.status === 'incomplete') {
    throw new ProblemError(409, 'card_setup_incomplete', 'the card form has not been submitted', {
      userMessage: 'Enter your card details to continue.',
    });
  }
  if (result.status === 'declined') {
    throw new ProblemError(402, 'card_declined', 'the processor declined the card', {
      userMessage: result.declineMessage,
    });
  }
  const { status, ...card } = result;
  return card;
}

/** Replaces the user's card and retries the unpaid charges on it. A repeat changes nothing. */
export async function confirmCardSetup(
  dependencies: Dependencies,
  userId: string,
  setupId: string,
): Promise<void> {
  const { db, clock } = dependencies;
  const { processorSetupId } = await db
    .selectFrom('cardSetups')
    .select('processorSetupId')
    .where('id', '=', setupId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('card setup', setupId));
  const card = await fetchSubmittedCard(dependencies, processorSetupId);

  await db.transaction().execute(async (transaction) => {
    const { paymentMethodId: previousId } = await lockUser(transaction, userId);
    const { numUpdatedRows } = await transaction
      .updateTable('cardSetups')
      .set({ isConfirmed: true })
      .where('id', '=', setupId)
      .where('isConfirmed', '=', false)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      return;
    }
    await updateUser(transaction, userId, card);
    if (previousId && previousId !== card.paymentMethodId) {
      await enqueueCardDetachment(transaction, previousId, clock.now());
    }
    for (const tripId of await retryUnpaidCharges(transaction, { userId }, clock.now())) {
      await publishChargeChange(transaction, tripId);
    }
  });
}
