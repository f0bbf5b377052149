import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen closes with typed text that is not saved. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      isDestructive
      title="Discard what you typed?"
      message="It hasn’t been saved yet."
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
