import { html } from 'hono/html';

import {
  APPROVED_CARD_NUMBER,
  type CardForm,
  type CardFormErrors,
  DECLINED_CARD_NUMBER,
} from './cardValidation.js';

export type Theme = 'light' | 'dark';
type Markup = ReturnType<typeof html>;

interface FormState {
  values?: CardForm;
  errors?: CardFormErrors;
  declineMessage?: string;
}

const FIELDS = {
  cardNumber: {
    label: 'Card number',
    autocomplete: 'cc-number',
    placeholder: '1234 1234 1234 1234',
  },
  expiry: { label: 'Expiration date', autocomplete: 'cc-exp', placeholder: 'MM/YY' },
  cvc: { label: 'Security code', autocomplete: 'cc-csc', placeholder: 'CVC' },
};

function renderPage(theme: Theme, title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en" data-theme="${theme}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/assets/form.css" />
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;
}

function renderField(name: keyof CardForm, { values, errors }: FormState): Markup {
  const { label, autocomplete, placeholder } = FIELDS[name];
  const error = errors?.[name];
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${values?.[name]}"
      inputmode="numeric"
      autocomplete="${autocomplete}"
      placeholder="${placeholder}"
      aria-invalid="${error ? 'true' : 'false'}"
      aria-describedby="${name}-error"
    />
    <p id="${name}-error" class="field-error" role="alert">${error}</p>
  </div>`;
}

export function renderFormPage(theme: Theme, state: FormState): Markup {
  const content = html`<form method="post">
      ${state.declineMessage && html`<p class="decline" role="alert">${state.declineMessage}</p>`}
      ${renderField('cardNumber', state)}
      <div class="row">${renderField('expiry', state)} ${renderField('cvc', state)}</div>
      <button type="submit">Save card</button>
    </form>
    <section class="test-cards" aria-label="Test cards">
      <p><strong>Test mode.</strong> No real card is charged.</p>
      <dl>
        <dt>Approves</dt>
        <dd>${APPROVED_CARD_NUMBER}</dd>
        <dt>Declines</dt>
        <dd>${DECLINED_CARD_NUMBER}</dd>
      </dl>
    </section>
    <script src="/assets/form.js"></script>`;
  return renderPage(theme, 'Add a card', content);
}

/** A parent page cannot observe a cross-origin iframe's navigation, so this page posts its URL. */
export function renderReturnPage(theme: Theme): Markup {
  const content = html`<p class="accepted" role="status">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M6.5 12.5l3.5 3.5 7.5-8" /></svg>
      Card accepted
    </p>
    <script>
      window.parent.postMessage({ url: location.href }, '*');
    </script>`;
  return renderPage(theme, 'Card accepted', content);
}
