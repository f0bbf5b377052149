import { z } from '@hono/zod-openapi';

import { clientIdSchema } from '../../http/schemas.js';
import { MAX_TIP_CENTS, MIN_TIP_CENTS } from './tipRules.js';

export const cardSetupSchema = z
  .object({
    id: z.uuid(),
    formUrl: z
      .url()
      .describe("The processor's hosted form. It takes `theme=light` or `theme=dark`."),
    returnUrl: z.url().describe('The form navigates to a URL with this prefix once it has a card.'),
  })
  .openapi('CardSetup');

export const tipRequestSchema = z
  .object({
    clientId: clientIdSchema,
    amountCents: z
      .int()
      .refine((amountCents) => amountCents >= MIN_TIP_CENTS && amountCents <= MAX_TIP_CENTS, {
        error: `must be between ${MIN_TIP_CENTS} and ${MAX_TIP_CENTS}`,
        params: {
          userMessage: `A tip can be from $${MIN_TIP_CENTS / 100} to $${MAX_TIP_CENTS / 100}.`,
        },
      })
      .openapi({ minimum: MIN_TIP_CENTS, maximum: MAX_TIP_CENTS }),
  })
  .openapi('TipRequest');

export type CardSetup = z.infer<typeof cardSetupSchema>;
export type TipRequest = z.infer<typeof tipRequestSchema>;
