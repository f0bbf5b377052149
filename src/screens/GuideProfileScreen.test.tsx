import { screen } from '@testing-library/react-native';
import { enableFakeTimers } from '../../test/fakeTimers';
import { createGuideFixture } from '../../test/fixtures/guideFixture';
import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderApp';
import { navigationRef } from '../lib/navigationRef';

enableFakeTimers();

async function renderGuideProfile(overrides = {}) {
  await renderScreen('GuideProfile', {
    params: { guideId: 'maya-r' },
    routes: {
      'GET /guides/maya-r': createGuideFixture(overrides),
      'GET /saved': { items: [createPlaceFixture()], nextCursor: null },
    },
  });
  await screen.findByText('Maya R.');
}

it('shows the background check', async () => {
  await renderGuideProfile();

  expect(screen.getByText('Background checked')).toBeOnTheScreen();
});

it('says that a higher-tier guide needs the toggle', async () => {
  await renderGuideProfile({ tier: 2 });

  expect(screen.getByText(/Maya is above your tier/)).toBeOnTheScreen();
});

it('marks a guide whose check no longer passes as unavailable', async () => {
  await renderGuideProfile({ backgroundCheck: null, isAvailable: false });

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request this guide' })).toBeDisabled();
});

it('requests the guide at a saved place, for an activity that both offer', async () => {
  await renderGuideProfile({ activities: ['kayaking', 'camping'] });

  await pressButton('Request this guide');
  await pressButton(/^Zapata Falls Trail/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'RequestTrip',
    params: { placeId: '1', requestedGuideId: 'maya-r', activity: 'camping' },
  });
});
