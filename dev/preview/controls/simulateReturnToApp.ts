import { focusManager } from '@tanstack/react-query';
import { flushSync } from 'react-dom';

/** On a phone, a permission changes in Settings, while the app is in the background. */
export function simulateReturnToApp(): void {
  flushSync(() => focusManager.setFocused(false));
  focusManager.setFocused(true);
}
