import { createRouter } from '../../http/router.js';

export const userRouter = createRouter();
