import { createRouter } from '../../http/router.js';

export const placeRouter = createRouter();
