import { createRouter } from '../../http/router.js';

export const ratingRouter = createRouter();
