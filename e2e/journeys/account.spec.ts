import { expect, test } from '../support/fixtures.ts';

test('an interrupted sign-up resumes, and ends with a saved card', async ({ page, phone }) => {
  await phone.pressButton('Create account');
  await phone.fillField('Email', ' Dana@Example.com ');
  await phone.fillField('Password', 'correct horse');
  await phone.pressButton('Continue');
  await expect(phone.getText('About you')).toBeVisible();

  await phone.restartApp();
  await phone.fillField('Full name', 'Dana Ortiz');
  await phone.fillField('Phone', '719.555.0142');
  await phone.fillField('Date of birth', `01/01/${new Date().getFullYear() - 10}`);
  await phone.pressButton('Continue');
  await expect(page.getByRole('alert')).toContainText('18');

  await phone.fillField('Date of birth', '07041990');
  await phone.pressButton('Continue');
  await phone.submitCard('4000 0000 0000 0002');
  await expect(page.frameLocator('iframe').getByText('Your card was declined')).toBeVisible();
  await phone.submitCard('4242 4242 4242 4242');

  await phone.openTab('Profile');
  await expect(phone.getButton(/Card Visa 4242/)).toBeVisible();
});

test('an emailed code resets the password', async ({ phone, server }) => {
  const email = 'returning@trailhail.test';
  const listMail = async () => (await server.request('GET', `/dev/mail?to=${email}`)).items;
  await phone.pressButton('Sign in');
  await phone.fillField('Email', email);
  await phone.pressButton('Forgot your password?');
  await phone.pressButton('Send code');
  await expect.poll(listMail).toHaveLength(1);
  const [{ text }] = await listMail();

  await phone.fillField('Code', /\d{6}/.exec(text)[0]);
  await phone.fillField('New password', 'a new password');
  await phone.pressButton('Change password');

  await phone.openTab('Profile');
  const body = { email, password: 'a new password' };
  expect(await server.request('POST', '/auth/login', { body })).toHaveProperty('token');
});

test("the next user sees none of the previous user's saved places", async ({ phone }) => {
  await phone.signInAsReturningExplorer();
  await phone.openTab('Profile');
  await phone.pressButton('Sign out');
  await expect(phone.getText('Sign out?')).toBeVisible();
  await phone.pressButton('Sign out');

  await phone.signInAsNewExplorer({ hasCard: false });
  await phone.openTab('Saved');

  await expect(phone.getText('Nothing saved yet')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ phone, server }) => {
  await phone.signInAsReturningExplorer();
  await phone.openTab('Profile');

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete forever');

  await expect(phone.getButton('Create account')).toBeVisible();
  const body = { email: 'returning@trailhail.test', password: 'sample-password' };
  await expect(server.request('POST', '/auth/login', { body })).rejects.toThrow('status 401');
});
