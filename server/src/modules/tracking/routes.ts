import { createRouter } from '../../http/router.js';

export const trackingRouter = createRouter();
