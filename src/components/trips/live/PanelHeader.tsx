import type { ReactElement, ReactNode } from 'react';
import type { Trip } from '../../../lib/trips';
import { getTripHeadline } from '../../../lib/tripStatus';
import { AppText } from '../../common/AppText';
import { Column, Row } from '../../common/Stack';

interface PanelHeaderProps {
  trip: Trip;
  /** The subtitle's text. */
  children: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function PanelHeader({ trip, children, leading, trailing }: PanelHeaderProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <Column isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {getTripHeadline(trip)}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {children}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
