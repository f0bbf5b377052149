import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueuedAlert } from '../../offline/alertQueue';
import { formatDayAndTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { Notice } from '../common/Notice';

type StatusText = ComponentProps<typeof Notice> & { title: string };

/** No text may imply that help is coming, since only 911 sends it. */
const STATUS_TEXTS: Record<QueuedAlert['status'], StatusText> = {
  queued: {
    tone: 'warning',
    icon: 'clock-outline',
    title: 'Alert queued',
    message: 'It hasn’t reached our operator yet. We’ll keep trying while the app is open.',
  },
  delivered: {
    tone: 'info',
    icon: 'check',
    title: 'Alert delivered',
    message: 'Our operator hasn’t confirmed seeing it yet. Only 911 can send help.',
  },
  acknowledged: {
    tone: 'info',
    icon: 'check-all',
    title: 'Alert acknowledged',
    message: 'Our operator has seen it. Only 911 can send help, so stay on the line.',
  },
  refused: {
    tone: 'danger',
    title: 'Alert not delivered',
    message: 'We couldn’t verify your account, so our operator wasn’t alerted. Call 911.',
  },
};

export function AlertStatusNotice({ alert }: { alert: QueuedAlert }): ReactElement {
  const { title, ...noticeProps } = STATUS_TEXTS[alert.status];
  const raisedAt = formatDayAndTime(new Date(alert.createdAt), getDeviceTimeZone(), new Date());
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return <Notice title={joinDetails([title, raisedAt])} {...noticeProps} />;
}

/** Says what a completed hold will do. */
export function AlertExplanationNotice(): ReactElement {
  return useIsOnline() ? (
    <Notice
      tone="info"
      message="We’ll also alert our operator with your name, phone number and position."
    />
  ) : (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message="We’ll still dial 911, which can use any carrier’s tower, and alert our operator once you reconnect."
    />
  );
}
