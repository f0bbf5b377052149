import type { ReactElement } from 'react';
import { HIGHEST_TIER } from '../../utils/tier';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

export function TierCard({ tier }: { tier: number }): ReactElement {
  const explanation =
    tier === HIGHEST_TIER
      ? 'We match you with guides of every tier.'
      : `We match you with guides up to tier ${tier}. Any request can also include higher tiers, up to a rate you choose.`;
  return (
    <Card>
      <Row gap="md">
        <Icon name="medal-outline" color="textMuted" />
        <Column isFlexible>
          <AppText>Explorer tier</AppText>
        </Column>
        <Badge label={`Tier ${tier} of ${HIGHEST_TIER}`} />
      </Row>
      <AppText variant="detail" color="textMuted">
        {explanation} Trailhail sets your tier.
      </AppText>
    </Card>
  );
}
