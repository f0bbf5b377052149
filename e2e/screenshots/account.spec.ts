import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/networkFaults.ts';

test('welcome, sign in and password reset', async ({ page, phone, screens }) => {
  await screens.captureVariants('welcome');

  await phone.pressButton('Sign in');
  await screens.captureVariants('sign-in');

  await phone.fillField('Email', 'dana@example.com');
  await phone.fillField('Password', 'wrong password');
  await phone.pressButton('Sign in');
  await expect(phone.getText(/password don.t match/)).toBeVisible();
  await screens.captureState('sign-in-error');

  await phone.setOffline(true);
  await phone.pressButton('Sign in');
  await screens.captureState('sign-in-offline');
  await phone.setOffline(false);

  await stallRequests(page, /login/);
  await phone.pressButton('Sign in');
  await screens.captureState('sign-in-loading');

  await phone.pressButton('Forgot your password?');
  await screens.captureVariants('password-reset');
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your email')).toBeVisible();
  await screens.captureVariants('password-reset-code');
});

test('sign up', async ({ page, phone, screens }) => {
  await phone.pressButton('Create account');
  await screens.captureVariants('sign-up');

  await phone.fillField('Email', 'dana@');
  await phone.fillField('Password', 'short');
  await phone.pressButton('Continue');
  await expect(phone.getText('Use a password with at least')).toBeVisible();
  await screens.captureState('sign-up-error');

  await phone.fillField('Email', 'dana@example.com');
  await phone.fillField('Password', 'correct horse');
  await phone.pressButton('Continue');
  await phone.fillField('Full name', 'Dana Ortiz');
  await screens.captureVariants('sign-up-details');

  await phone.pressButton('Continue');
  await screens.captureState('sign-up-details-error');

  await phone.fillField('Phone', '719 555 0142');
  await phone.fillField('Date of birth', '07041990');
  await phone.pressButton('Continue');
  await expect(page.frameLocator('iframe').getByLabel('Card number')).toBeVisible();
  await screens.captureState('sign-up-card');

  await phone.submitCard('4000 0000 0000 0002');
  await screens.captureState('sign-up-card-declined');
});

test('profile', async ({ phone, screens }) => {
  await phone.signInAsReturningExplorer();
  await phone.openTab('Profile');
  await screens.captureVariants('profile');

  await phone.pressButton('Edit details');
  await screens.captureVariants('edit-details');
  await phone.pressButton('Back');

  await phone.pressButton('Credits and licenses');
  await screens.captureVariants('credits');
  await phone.pressButton('Back');

  await phone.pressButton('Sign out');
  await screens.captureState('profile-sign-out');
  await phone.pressButton('Stay signed in');

  await phone.pressButton('Delete account');
  await screens.captureVariants('profile-delete');
  await phone.pressButton('Keep my account');

  await phone.setOffline(true);
  await screens.captureState('profile-offline');
});

test('profile with long text, and add card', async ({ page, phone, screens }) => {
  await phone.signInAsNewExplorer({
    name: 'Maximiliana Kealohilani Featherstonehaugh-Villaseñor de la Cruz',
    email: 'maximiliana.featherstonehaugh.villasenor@students.example.edu',
    hasCard: false,
  });
  await phone.openTab('Profile');
  await screens.captureState('profile-long-text');

  async function captureAddCard(name: string) {
    await phone.pressButton(/Add a card/);
    await screens.captureState(name);
    await phone.pressButton('Back');
  }

  await captureAddCard('add-card');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureAddCard('add-card.dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await phone.selectSetting('Screen', '320x568');
  await captureAddCard('add-card.small');
  await phone.selectSetting('Screen', '390x844');
  await failRequests(page, /card-setups/);
  await captureAddCard('add-card-error');
  await phone.setOffline(true);
  await captureAddCard('add-card-offline');
  await stallRequests(page, /card-setups/);
  await phone.setOffline(false);
  await captureAddCard('add-card-loading');
});
