import { renderEntryPoint } from './renderEntryPoint';
import { screen } from '@testing-library/react-native';

process.env.API_URL = 'https://api.test';

it('shows the Welcome screen on the first launch', async () => {
  renderEntryPoint(() => require('../../index'));

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
