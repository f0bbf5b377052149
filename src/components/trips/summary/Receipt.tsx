import type { ComponentProps, ReactElement } from 'react';
import { getTripStart } from '../../../lib/tripFormat';
import type { Trip } from '../../../lib/trips';
import { formatCalendarDate } from '../../../utils/dateFormat';
import { formatDuration, MINUTE_MS } from '../../../utils/duration';
import { formatCents } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { toCalendarDate } from '../../../utils/timeZone';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Card, Divider } from '../../common/Card';
import { Column, Row } from '../../common/Stack';

type ChargeStatus = Trip['chargeStatus'];

const CHARGE_BADGES: Record<ChargeStatus, ComponentProps<typeof Badge>> = {
  none: { label: 'No charge', tone: 'neutral' },
  pending: { label: 'Processing', tone: 'warning', icon: 'clock-outline' },
  succeeded: { label: 'Paid', tone: 'success', icon: 'check' },
  failed: { label: 'Declined', tone: 'danger', icon: 'alert-circle-outline' },
};

function getTotalLabel({ chargeStatus, chargedCard }: Trip): string {
  const card = chargedCard ? `${chargedCard.brand} ${chargedCard.last4}` : 'your card';
  const labels: Record<ChargeStatus, string> = {
    none: 'Total',
    pending: `Charging ${card}`,
    succeeded: `Charged to ${card}`,
    failed: 'Amount due',
  };
  return labels[chargeStatus];
}

interface LineItemProps {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

function LineItem({ label, amountCents, isTotal }: LineItemProps): ReactElement {
  const variant = isTotal ? 'bodyStrong' : 'body';
  return (
    <Row accessible gap="md" align="flex-start">
      <Column isFlexible>
        <AppText variant={variant} color={isTotal ? 'text' : 'textMuted'}>
          {label}
        </AppText>
      </Column>
      <AppText variant={variant}>{formatCents(amountCents)}</AppText>
    </Row>
  );
}

export function Receipt({ trip }: { trip: Trip }): ReactElement {
  const { place, fareBreakdown: fare, endedAt, tipCents, tipStatus } = trip;
  const start = getTripStart(trip);
  const duration =
    endedAt && formatDuration(Math.max(MINUTE_MS, Date.parse(endedAt) - start.getTime()));
  const totalCents = trip.fareCents ?? trip.cancelFeeCents ?? 0;
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="bodyStrong">{place.name}</AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails([formatCalendarDate(toCalendarDate(start, place.timeZone)), duration])}
          </AppText>
        </Column>
        <Column aria-live="polite">
          <Badge {...CHARGE_BADGES[trip.chargeStatus]} />
        </Column>
      </Row>
      {fare ? (
        <LineItem
          label={`${fare.billedHours} hr × ${formatCents(trip.hourlyRateCents ?? 0)}`}
          amountCents={fare.baseCents}
        />
      ) : (
        <LineItem label="Cancellation fee" amountCents={totalCents} />
      )}
      {fare && fare.extraPersonCount > 0 && (
        <LineItem
          label={`${formatCount(fare.extraPersonCount, 'extra person', 'extra people')} (${fare.groupSurchargePercent}%)`}
          amountCents={fare.groupSurchargeCents}
        />
      )}
      <Divider />
      <LineItem isTotal label={getTotalLabel(trip)} amountCents={totalCents} />
      {tipCents !== null && tipStatus !== 'failed' && (
        <LineItem
          label={tipStatus === 'pending' ? 'Tip, processing' : 'Tip, charged separately'}
          amountCents={tipCents}
        />
      )}
    </Card>
  );
}
