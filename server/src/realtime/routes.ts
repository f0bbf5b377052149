import { createRouter } from '../http/router.js';

export const socketRouter = createRouter();
