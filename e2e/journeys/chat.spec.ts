import { openChat, sendExplorerMessage } from '../support/chatSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { advanceTrip, createTrip, fetchTrip } from '../support/tripSteps.ts';

async function listExplorerBodies(server, tripId) {
  const { items } = await server.requestAsPartner('GET', `/trips/${tripId}/messages`);
  return items.filter(({ senderRole }) => senderRole === 'explorer').map(({ body }) => body);
}

test.describe('with the simulated guide', () => {
  test.use({ hasSimulator: true });

  test('messages written offline survive a restart, arrive once and get a reply', async ({
    phone,
    server,
  }) => {
    const { token } = await phone.signInAsNewExplorer();
    const trip = await createTrip(server, token);
    await expect.poll(async () => (await fetchTrip(server, token, trip.id)).guide).not.toBeNull();
    // A paused guide still replies, and the trip cannot end during the test.
    await server.request('POST', '/dev/simulator/pause');
    await openChat(phone);
    await expect(phone.getText(/accepted your trip ·/)).toBeVisible();

    await phone.setOffline(true);
    await sendExplorerMessage(phone, 'We’re in a gray wagon 🚙');
    await sendExplorerMessage(phone, 'Where do I park?');
    await expect(phone.getText('Waiting for signal')).toHaveCount(2);

    await phone.restartApp();
    await openChat(phone);
    await expect(phone.getText('Waiting for signal')).toHaveCount(2);
    expect(await listExplorerBodies(server, trip.id)).toEqual([]);

    await phone.setOffline(false);
    await expect(phone.getText(/· Sent$/)).toHaveCount(2);
    await expect(phone.getText(/^Use the main lot/)).toBeVisible();
    expect(await listExplorerBodies(server, trip.id)).toEqual([
      'We’re in a gray wagon 🚙',
      'Where do I park?',
    ]);
  });
});

test('a message queued while the trip ends shows "Not sent" in a read-only chat', async ({
  phone,
  server,
}) => {
  const { token } = await phone.signInAsNewExplorer();
  const trip = await createTrip(server, token);
  await advanceTrip(server, trip.id, 'in_progress');
  await openChat(phone);
  await phone.setOffline(true);
  await sendExplorerMessage(phone, 'Thank you!');

  await advanceTrip(server, trip.id, 'completed');
  await phone.setOffline(false);

  await expect(phone.getText('Not sent')).toBeVisible();
  await expect(phone.getText('This trip has ended, so its chat is closed.')).toBeVisible();
  expect(await listExplorerBodies(server, trip.id)).toEqual([]);
});
