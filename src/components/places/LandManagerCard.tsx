import type { ReactElement } from 'react';
import { isVerificationOverdue } from '../../lib/placeFacts';
import type { Place } from '../../lib/places';
import { getServerNow } from '../../stores/serverClockStore';
import { formatCalendarDate } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Column, Row } from '../common/Stack';
import { AuthorizationNotice } from './AuthorizationNotice';

export function LandManagerCard({ place }: { place: Place }): ReactElement {
  const { landUnit, timeZone } = place;
  const verifiedDate = landUnit && formatCalendarDate(landUnit.lastVerifiedAt);
  const isOverdue =
    landUnit !== null && isVerificationOverdue(landUnit.lastVerifiedAt, timeZone, getServerNow());
  return (
    <Card>
      <Row gap="md">
        <Icon name="bank-outline" size={26} color={landUnit ? 'secondary' : 'textMuted'} />
        <Column isFlexible accessible>
          <AppText variant="bodyStrong">{landUnit?.agency ?? 'Land manager unknown'}</AppText>
          <AppText variant="detail" color="textMuted">
            {landUnit?.name ?? 'Check signs and local rules before you go.'}
          </AppText>
          {landUnit && !isOverdue && (
            <AppText variant="detail" color="textMuted">
              Verified {verifiedDate}
            </AppText>
          )}
        </Column>
      </Row>
      {isOverdue && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="Verification overdue"
          message={`Last verified ${verifiedDate}`}
        />
      )}
      <AuthorizationNotice place={place} />
    </Card>
  );
}
