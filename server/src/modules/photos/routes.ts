import { createRouter } from '../../http/router.js';

export const photoRouter = createRouter();
