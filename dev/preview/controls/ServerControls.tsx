import { useState, type ReactElement } from 'react';
import testLogins from '../../../server/dev/sample/testLogins.json';
import type { Credentials } from '../../../src/lib/account';
import { endSession, getSessionToken, startSession } from '../../../src/stores/sessionStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/duration';
import { closeSockets } from '../services/previewNetwork';
import { postJson, requestJson } from './serverRequests';

const CLOCK_STEPS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+1 hr': HOUR_MS,
  '+1 day': DAY_MS,
};

async function signIn({ email, password }: (typeof testLogins)[number]): Promise<void> {
  endSession();
  startSession(await postJson<Credentials>('/auth/login', { email, password }));
}

async function advanceActiveTrip(): Promise<void> {
  const { items } = await requestJson<{ items: { id: string }[] }>('/trips?filter=active', {
    headers: { Authorization: `Bearer ${getSessionToken()}` },
  });
  if (!items[0]) {
    throw new Error('The signed-in user has no active trip');
  }
  await postJson('/dev/simulator/advance-trip', { tripId: items[0].id });
}

export function ServerControls(): ReactElement {
  const [isFeedPaused, setIsFeedPaused] = useState(false);
  const [statusText, setStatusText] = useState('');

  function renderButton(label: string, action: () => Promise<void>): ReactElement {
    function runAction(): void {
      setStatusText('');
      action().catch((error: Error) => setStatusText(error.message));
    }
    return (
      <button key={label} onClick={runAction}>
        {label}
      </button>
    );
  }

  async function toggleFeed(): Promise<void> {
    await postJson(isFeedPaused ? '/dev/simulator/resume' : '/dev/simulator/pause');
    setIsFeedPaused(!isFeedPaused);
  }

  async function advanceClock(advanceMs: number): Promise<void> {
    const { now } = await postJson<{ now: string }>('/dev/clock', { advanceMs });
    closeSockets();
    setStatusText(`Server time: ${new Date(now).toLocaleString()}`);
  }

  return (
    <>
      <fieldset>
        <legend>Test logins</legend>
        {testLogins.map((login) => renderButton(login.label, () => signIn(login)))}
      </fieldset>
      <fieldset>
        <legend>Simulated guide</legend>
        {renderButton(isFeedPaused ? 'Resume feed' : 'Pause feed', toggleFeed)}
        {renderButton('Next trip step', advanceActiveTrip)}
      </fieldset>
      <fieldset>
        <legend>Server clock</legend>
        {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) =>
          renderButton(label, () => advanceClock(advanceMs)),
        )}
      </fieldset>
      <fieldset>
        <legend>Next charge</legend>
        {renderButton('Decline it', () =>
          postJson('/dev/next-charge-outcome', { outcome: 'decline' }),
        )}
        {renderButton('Drop its reply', () =>
          postJson('/dev/next-charge-outcome', { outcome: 'timeout' }),
        )}
      </fieldset>
      {statusText !== '' && <output>{statusText}</output>}
    </>
  );
}
