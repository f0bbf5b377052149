import { HOUR_MS, MINUTE_MS } from '../../server/src/clock.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/networkFaults.ts';
import {
  advanceServerTime,
  advanceTrip,
  createTrip,
  openNewTrip,
  openRequestForm,
  sendGuidePoint,
} from '../support/tripSteps.ts';

test('request trip', async ({ page, phone, screens, server }) => {
  const { token } = await phone.signInAsNewExplorer();
  await server.request('PUT', '/favorites/maya-r', { token });
  await server.request('PUT', '/favorites/elena-v', { token });
  const trip = await createTrip(server, token, { groupSize: 2 });
  await server.request('POST', `/trips/${trip.id}/cancel`, { token, body: {} });
  await phone.openTab('Trips');
  await expect(phone.getText(/saved\.$/)).toBeHidden();

  const restoreStalled = await stallRequests(page, /estimate/);
  await phone.pressButton('Request again');
  await screens.captureState('request-trip-loading');
  await restoreStalled();

  const referralEstimate = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('MAYA24')),
  );
  await phone.fillField('Referral code', 'MAYA24');
  await referralEstimate;
  await expect(phone.getText(/guides qualify/)).toBeVisible();
  await screens.captureVariants('request-trip');

  await phone.pressButton(/^Your guide/);
  await screens.captureState('request-trip-guide-picker');
  await page.getByRole('radio', { name: 'Elena V.' }).click();
  await phone.fillField('Referral code', 'MAYA2');
  await expect(phone.getText('Code not found')).toBeVisible();
  await screens.captureState('request-trip-warnings');

  await phone.pressButton('Clear the referral code');
  await phone.pressButton('Include');
  await phone.selectSetting('Screen', '320x568');
  await phone.getButton('Increase maximum rate').scrollIntoViewIfNeeded();
  await screens.captureState('request-trip-higher-tier.small');
  await phone.selectSetting('Screen', '390x844');

  await page.getByRole('radio', { name: 'Schedule' }).click();
  const restoreFailed = await failRequests(page, /^\/trips$/);
  await phone.pressButton('Schedule trip');
  await screens.captureState('request-trip-error');
  await restoreFailed();

  await phone.fillField('Notes for your guide', 'Two adults and a dog. We’re in a gray wagon.');
  await phone.pressButton('Schedule trip');
  await expect(phone.getText('Upcoming trip')).toBeVisible();
  await screens.captureVariants('upcoming-trip');
  await phone.setOffline(true);
  await screens.captureState('upcoming-trip-offline');
  await phone.setOffline(false);
  await phone.pressButton('Back');

  await phone.pressButton('Request again');
  await phone.setOffline(true);
  await screens.captureState('request-trip-offline');
  await phone.setOffline(false);
  await phone.selectSetting('Position', 'Banff, Canada');
  await phone.selectSetting('Location', 'granted');
  await expect(phone.getText('Not available in this area')).toBeVisible();
  await screens.captureState('request-trip-abroad');
});

test('matching, trip live and trip summary', async ({ page, phone, screens, server }) => {
  test.slow();
  const { trip } = await openNewTrip(server, phone, 'matching', {
    referralCode: 'PRIYA52',
    groupSize: 2,
  });
  await screens.captureVariants('matching');

  await advanceTrip(server, trip.id, 'guide_en_route');
  await screens.captureVariants('trip-live');
  await advanceServerTime(server, phone, 5 * MINUTE_MS);
  await screens.captureState('trip-live-delayed');
  await phone.pressButton(/^Cancel trip/);
  await screens.captureState('trip-live-cancel');
  await failRequests(page, /cancel$/);
  await phone.pressButton(/^Cancel and pay/);
  await screens.captureState('trip-live-error');
  await phone.pressButton('Keep my trip');

  await sendGuidePoint(server, { guideId: 'priya-n', lat: trip.place.lat, lon: trip.place.lon });
  await advanceTrip(server, trip.id, 'arrived');
  await expect(phone.getText(/has arrived/)).toBeVisible();
  await phone.setOffline(true);
  await screens.captureState('trip-live-arrived-offline');

  await advanceTrip(server, trip.id, 'in_progress');
  await advanceServerTime(server, phone, 69 * MINUTE_MS);
  await sendGuidePoint(server, { guideId: 'priya-n', lat: 37.6185, lon: -105.553 });
  await screens.captureState('trip-live-in-progress');

  await server.request('POST', '/dev/next-charge-outcome', { body: { outcome: 'decline' } });
  await advanceTrip(server, trip.id, 'completed');
  await expect(phone.getText(/^Declined$/)).toBeVisible();
  await screens.captureState('trip-summary-declined');
  await phone.pressButton('Request again');
  await screens.captureState('request-trip-blocked');
  await phone.pressButton('Back');

  await server.request('POST', '/dev/next-charge-outcome', { body: { outcome: 'timeout' } });
  await phone.pressButton('Update card');
  await phone.submitCard('4242 4242 4242 4242');
  await expect(phone.getText(/^Processing$/)).toBeVisible();
  await expect(phone.getText(/saved\.$/)).toBeHidden();
  await phone.getText(/^Processing$/).scrollIntoViewIfNeeded();
  await screens.captureState('trip-summary-pending');

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('radio', { name: '20%' }).click();
  await expect(phone.getText(/^Paid$/)).toBeVisible();
  await phone.getText(/^Paid$/).scrollIntoViewIfNeeded();
  await screens.captureVariants('trip-summary');
  await phone.setOffline(true);
  await screens.captureState('trip-summary-offline');
  await phone.setOffline(false);

  const restoreRatings = await failRequests(page, /^\/ratings$/);
  await phone.pressButton(/^Submit and tip/);
  await screens.captureState('trip-summary-error');
  await restoreRatings();

  await phone.fillField('Comment', 'Priya knew every bird by its call.');
  await phone.pressButton(/^Submit and tip/);
  await expect(phone.getText('Tip, charged separately')).toBeVisible();
  await screens.captureState('trip-summary-rated');
});

test('trip on a weak signal', async ({ page, phone, screens, server }) => {
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await phone.restartApp();
  await failRequests(page, /^\/trips$/);
  const restoreStalled = await stallRequests(page, /^\/trips\//);
  const { token } = await phone.signInAsNewExplorer();
  await phone.selectSetting('Notifications', 'granted');
  const trip = await createTrip(server, token);
  await advanceTrip(server, trip.id, 'arrived');

  await phone.systemEvents.getByRole('button', { name: /You have a guide/ }).click();
  await screens.captureState('trip-loading');
  await expect(phone.getText('Couldn’t load this trip')).toBeVisible();
  await screens.captureState('trip-error');

  await restoreStalled();
  await phone.pressButton('Retry');
  await expect(phone.getText('Reconnecting')).toBeVisible();
  await screens.captureState('trip-live-reconnecting');
});

test('no match', async ({ phone, screens, server }) => {
  await openNewTrip(server, phone, 'matching', { placeName: 'Molasses Reef' });
  await screens.captureState('matching-no-guides');
  await phone.setOffline(true);
  await screens.captureState('matching-offline');
  await phone.setOffline(false);

  await server.advanceClock(10 * MINUTE_MS);
  await screens.captureState('matching-no-match');
  await phone.pressButton('Widen tier');
  await screens.captureState('matching-widen-tier');

  await phone.pressButton('Search again');
  await phone.pressButton('Cancel');
  await phone.pressButton('Cancel for free');
  await expect(phone.getText('No charge')).toBeVisible();
  await screens.captureState('trip-summary-cancelled');
});

test('trip with long text', async ({ phone, screens, server }) => {
  await server.requestAsPartner('PUT', '/guides/long-name', {
    name: 'Maximiliana Kealohilani Featherstonehaugh-Villaseñor',
    tier: 1,
    activities: ['hiking'],
    backgroundCheck: 'passed',
    referralCode: 'LONG',
    baseRateCents: 14_250,
    isAvailable: true,
    lat: 40.6,
    lon: -105.1,
  });
  const { trip } = await openNewTrip(server, phone, 'accepted', {
    placeName: 'Sky Pond Trail',
    activity: 'hiking',
    referralCode: 'LONG',
    groupSize: 8,
  });
  await screens.captureState('trip-live-long-text');

  await advanceTrip(server, trip.id, 'in_progress');
  await server.advanceClock(11.6 * HOUR_MS);
  await advanceTrip(server, trip.id, 'completed');
  await expect(phone.getText(/^Paid$/)).toBeVisible();
  await screens.captureState('trip-summary-long-text');
});

test('trips without content, and request trip without a card', async ({ page, phone, screens }) => {
  const restoreStalled = await stallRequests(page, /^\/trips$/);
  await phone.signInAsNewExplorer({ hasCard: false });
  await phone.openTab('Trips');
  await screens.captureState('trips-loading');

  await expect(phone.getText('Couldn’t load your trips')).toBeVisible();
  await screens.captureState('trips-error');

  await restoreStalled();
  await phone.pressButton('Retry');
  await expect(phone.getText('No trips yet')).toBeVisible();
  await screens.captureState('trips-empty');

  await phone.pressButton('Explore the map');
  await openRequestForm(page, phone, 'Molasses Reef');
  await expect(phone.getText('No guides right now')).toBeVisible();
  await screens.captureState('request-trip-no-card');
});

test('trips', async ({ phone, screens, server }) => {
  const body = { email: 'returning@trailhail.test', password: 'sample-password' };
  const { token } = await server.request('POST', '/auth/login', { body });
  const scheduledFor = new Date(Math.ceil(Date.now() / HOUR_MS + 24) * HOUR_MS);
  await createTrip(server, token, { placeName: 'Lake Como Trailhead', groupSize: 4, scheduledFor });
  const trip = await createTrip(server, token);
  await phone.signInAsReturningExplorer();
  await phone.openTab('Trips');
  await advanceTrip(server, trip.id, 'guide_en_route');
  await expect(phone.getText('Maya is on the way')).toBeVisible();
  await screens.captureVariants('trips');

  await advanceTrip(server, trip.id, 'completed');
  await expect(phone.getText('Trip complete')).toBeVisible();
  await screens.captureState('trips-just-ended');
  await phone.setOffline(true);
  await screens.captureState('trips-offline');
});
