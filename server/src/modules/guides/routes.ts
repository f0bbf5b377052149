import { createRouter } from '../../http/router.js';

export const guideRouter = createRouter();
