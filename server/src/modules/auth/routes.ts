import { createRouter } from '../../http/router.js';

export const authRouter = createRouter();
