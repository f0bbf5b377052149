import { fireEvent, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { enableFakeTimers } from '../../test/fakeTimers';
import { createSessionFixture, createUserFixture } from '../../test/fixtures/userFixture';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp, renderScreen, restartApp } from '../../test/renderApp';

enableFakeTimers();

const CARD_SETUP = {
  id: 'setup-1',
  formUrl: 'https://pay.test/1',
  returnUrl: 'https://pay.test/2',
};
const userWithoutCard = createUserFixture({ cardBrand: null, cardLast4: null });
const userWithoutDetails = { ...userWithoutCard, name: null, phone: null, birthDate: null };

async function submitSignUp(response) {
  await renderScreen('SignUp', { session: null, routes: { 'POST /auth/signup': response } });
  await fillField('Email', 'dana@example.com');
  await fillField('Password', 'secret');
  await pressButton('Continue');
}

function resumeSignUp(user, routes = {}) {
  return renderApp({
    session: createSessionFixture({ user, hasSkippedCard: false }),
    routes: { 'POST /me/card-setups': CARD_SETUP, ...routes },
  });
}

it('asks for personal details after creating the account', async () => {
  await submitSignUp(createSessionFixture({ user: userWithoutDetails }));

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

it("shows the server's message beside the refused field", async () => {
  const errors = [{ field: 'password', userMessage: 'Use a longer password.' }];

  await submitSignUp(createProblemResponse(400, { errors }));

  expect(await screen.findByHintText('Use a longer password.')).toHaveAccessibleName('Password');
});

it('offers a retry when the server is unreachable', async () => {
  await submitSignUp(() => Promise.reject(new Error('unreachable')));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('sends the typed birth date as a calendar date', async () => {
  const { network } = await resumeSignUp(userWithoutDetails, { 'PATCH /me': userWithoutCard });
  await fillField('Full name', 'Dana Ortiz');
  await fillField('Phone', '719.555.0142');
  await fillField('Date of birth', '7/4/1990');

  await pressButton('Continue');
  await screen.findByTestId('cardForm');

  expect(network.listRequests('PATCH /me')[0].body).toMatchObject({ birthDate: '1990-07-04' });
});

it('opens the app once the processor has saved the card', async () => {
  await resumeSignUp(userWithoutCard, {
    'POST /me/card-setups/setup-1/confirm': createUserFixture(),
  });

  fireEvent(await screen.findByTestId('cardForm'), 'return');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('reloads the card form after it fails to load', async () => {
  await resumeSignUp(userWithoutCard);
  fireEvent(await screen.findByTestId('cardForm'), 'error');

  await pressButton('Retry');

  expect(await screen.findByTestId('cardForm')).toBeOnTheScreen();
});

it('remembers a skipped card step after a restart', async () => {
  const services = await resumeSignUp(userWithoutCard);
  await pressButton('Skip for now');

  await restartApp(services);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
