import { serveStatic } from '@hono/node-server/serve-static';
import { type Context, Hono } from 'hono';

import { authorizeCard, cardFormSchema, validateCardForm } from './cardValidation.js';
import { renderFormPage, renderReturnPage, type Theme } from './formPages.js';
import type { ProcessorStore } from './processorStore.js';

export const RETURN_PATH = '/return';

function getTheme(c: Context): Theme {
  return c.req.query('theme') === 'dark' ? 'dark' : 'light';
}

function redirectToReturnPage(c: Context): Response {
  return c.redirect(`${RETURN_PATH}?theme=${getTheme(c)}`, 303);
}

export function createFormRouter(store: ProcessorStore): Hono {
  const router = new Hono();
  router.get('/assets/*', serveStatic({ root: import.meta.dirname }));
  router.get(RETURN_PATH, (c) => c.html(renderReturnPage(getTheme(c))));

  router.use('/forms/:id', async (c, next) => {
    const result = await store.findCardSetupResult(c.req.param('id'));
    if (!result) {
      return c.notFound();
    }
    return result.status === 'succeeded' ? redirectToReturnPage(c) : next();
  });

  router.get('/forms/:id', (c) => c.html(renderFormPage(getTheme(c), {})));

  // A refused card gets status 200, because a web view reports any other as a failure to load.
  router.post('/forms/:id', async (c) => {
    const values = cardFormSchema.parse(await c.req.parseBody());
    const errors = validateCardForm(values);
    if (Object.keys(errors).length > 0) {
      return c.html(renderFormPage(getTheme(c), { values, errors }));
    }
    const result = authorizeCard(values.cardNumber);
    await store.setCardSetupResult(c.req.param('id'), result);
    return result.status === 'declined'
      ? c.html(renderFormPage(getTheme(c), { values, declineMessage: result.declineMessage }))
      : redirectToReturnPage(c);
  });
  return router;
}
