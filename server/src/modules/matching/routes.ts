import { createRouter } from '../../http/router.js';

export const matchingRouter = createRouter();
