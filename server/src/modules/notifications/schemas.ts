import { z } from '@hono/zod-openapi';

import { uuidSchema } from '../../http/schemas.js';

export const notificationSchema = z
  .object({
    id: z.string().describe('The same in the socket frame and the push, so show each ID once.'),
    tripId: uuidSchema,
    screen: z.enum(['Trip', 'Chat']).describe('What a tap opens.'),
    title: z.string(),
    body: z.string(),
  })
  .openapi('TripNotification');

export type TripNotification = z.infer<typeof notificationSchema>;
