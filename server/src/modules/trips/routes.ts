import { createRouter } from '../../http/router.js';

export const tripRouter = createRouter();
