import { createRouter } from '../../http/router.js';

export const chatRouter = createRouter();
