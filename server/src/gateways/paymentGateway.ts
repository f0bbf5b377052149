import { z } from 'zod';

export const hostedFormSchema = z.object({ id: z.string(), formUrl: z.url(), returnUrl: z.url() });

const declinedSchema = z.object({ status: z.literal('declined'), declineMessage: z.string() });

export const cardSetupResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('incomplete') }),
  declinedSchema,
  z.object({
    status: z.literal('succeeded'),
    paymentMethodId: z.string(),
    cardBrand: z.string(),
    cardLast4: z.string().regex(/^\d{4}$/),
  }),
]);

export const chargeRequestSchema = z.object({
  idempotencyKey: z.string(),
  paymentMethodId: z.string(),
  amountCents: z.int().positive(),
  tripId: z.string(),
  kind: z.string(),
});

export const chargeResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('succeeded') }),
  declinedSchema,
]);

export type HostedForm = z.infer<typeof hostedFormSchema>;
export type CardSetupResult = z.infer<typeof cardSetupResultSchema>;
export type ChargeRequest = z.infer<typeof chargeRequestSchema>;
export type ChargeResult = z.infer<typeof chargeResultSchema>;

/** The processor gave no usable reply, so the call may or may not have taken effect. */
export class PaymentGatewayError extends Error {}

export interface PaymentGateway {
  createCardSetup(): Promise<HostedForm>;
  confirmCardSetup(setupId: string): Promise<CardSetupResult>;
  createCharge(request: ChargeRequest): Promise<ChargeResult>;
  /** Returns null when the processor never received the charge. */
  findCharge(idempotencyKey: string): Promise<ChargeResult | null>;
  detachCard(paymentMethodId: string): Promise<void>;
}
