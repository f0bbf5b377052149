import { createRouter } from '../../http/router.js';

export const emergencyRouter = createRouter();
