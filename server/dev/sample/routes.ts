import { createRouter } from '../../src/http/router.js';

export const sampleImageRouter = createRouter();
