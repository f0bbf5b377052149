import type { ReactElement } from 'react';
import { useSystemEventStore } from '../systemEvents';
import { DeviceControls } from './DeviceControls';
import { ServerControls } from './ServerControls';

export function Controls(): ReactElement {
  const { events } = useSystemEventStore();
  return (
    <aside className="controls" aria-label="Preview controls">
      <ServerControls />
      <DeviceControls />
      <fieldset>
        <legend>Outside the app</legend>
        <div role="log" aria-label="System events">
          {events.length === 0 && 'Notifications and hand-offs to other apps appear here.'}
          {events.map(({ text, onPress }, index) => (
            <div key={index}>{onPress ? <button onClick={onPress}>{text}</button> : text}</div>
          ))}
        </div>
      </fieldset>
    </aside>
  );
}
