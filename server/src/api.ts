import { healthRouter } from './http/health.js';
import { createRouter, type Router } from './http/router.js';
import { SECURITY_SCHEME_DESCRIPTIONS } from './middleware/guards.js';
import { authRouter } from './modules/auth/routes.js';
import { chatRouter } from './modules/chat/routes.js';
import { emergencyRouter } from './modules/emergency/routes.js';
import { guideRouter } from './modules/guides/routes.js';
import { matchingRouter } from './modules/matching/routes.js';
import { paymentRouter } from './modules/payments/routes.js';
import { photoRouter } from './modules/photos/routes.js';
import { placeRouter } from './modules/places/routes.js';
import { ratingRouter } from './modules/ratings/routes.js';
import { trackingRouter } from './modules/tracking/routes.js';
import { tripRouter } from './modules/trips/routes.js';
import { userRouter } from './modules/users/routes.js';
import { socketRouter } from './realtime/routes.js';

const MODULE_ROUTERS = [
  healthRouter,
  authRouter,
  chatRouter,
  emergencyRouter,
  guideRouter,
  matchingRouter,
  paymentRouter,
  photoRouter,
  placeRouter,
  ratingRouter,
  trackingRouter,
  tripRouter,
  userRouter,
  socketRouter,
];

export function createApiRouter(): Router {
  const apiRouter = createRouter();
  for (const moduleRouter of MODULE_ROUTERS) {
    apiRouter.route('/', moduleRouter);
  }
  return apiRouter;
}

export function createOpenApiDocument(): ReturnType<Router['getOpenAPI31Document']> {
  const apiRouter = createApiRouter();
  for (const [name, description] of Object.entries(SECURITY_SCHEME_DESCRIPTIONS)) {
    apiRouter.openAPIRegistry.registerComponent('securitySchemes', name, {
      type: 'http',
      scheme: 'bearer',
      description,
    });
  }
  return apiRouter.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Trailhail API', version: '1.0.0' },
  });
}
