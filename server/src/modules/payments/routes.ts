import { createRouter } from '../../http/router.js';

export const paymentRouter = createRouter();
