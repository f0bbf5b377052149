import type { ReactElement } from 'react';
import { RATE_STEP_CENTS } from '../../../lib/tripDraft';
import { formatHourlyRate } from '../../../utils/money';
import { ListRow } from '../../common/ListRow';
import { Stepper } from '../../common/Stepper';

const MAX_RATE_CENTS = 1_000_000;

interface MaxRateRowProps {
  rateCents: number;
  onChange(rateCents: number): void;
}

export function MaxRateRow({ rateCents, onChange }: MaxRateRowProps): ReactElement {
  return (
    <ListRow
      icon="cash"
      label="Max rate"
      trailing={
        <Stepper
          label="maximum rate"
          value={rateCents}
          minimum={RATE_STEP_CENTS}
          maximum={MAX_RATE_CENTS}
          step={RATE_STEP_CENTS}
          formatValue={formatHourlyRate}
          onChange={onChange}
        />
      }
    />
  );
}
