import { renderEntryPoint } from './renderEntryPoint';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSessionFixture } from '../fixtures/userFixture';
import { keychainPasswords } from './nativeModules';
import { handleHttpRequest } from './nativeNetworking';

process.env.API_URL = 'https://api.test';

const credentials = { email: 'dana@example.com', password: 'correct horse' };

async function submitSignInForm() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), credentials.email);
  fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('shows the Welcome screen on the first launch', async () => {
  renderEntryPoint('index.js');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it("signs in over React Native's fetch and stores the token in the keychain", async () => {
  handleHttpRequest.mockResolvedValueOnce({ status: 200, json: createSessionFixture() });
  renderEntryPoint('index.js');

  await submitSignInForm();

  await waitFor(() => expect([...keychainPasswords.values()].join()).toContain('session-token'));
  expect(handleHttpRequest.mock.calls[0]?.[0]).toMatchObject({
    method: 'POST',
    url: 'https://api.test/auth/login',
    data: { string: JSON.stringify(credentials) },
  });
});
