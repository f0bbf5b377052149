import type { ReactElement } from 'react';
import libraryLicenses from '../assets/libraryLicenses.json';
import { RowCard } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenBody } from '../components/common/ScreenBody';
import { SectionTitle } from '../components/common/SectionTitle';
import { mapCredits, type MapCredit } from '../styles/map/mapCredits';

const DESIGN_CREDITS = [
  {
    subject: 'Comfortaa typeface',
    author: 'The Comfortaa Project Authors',
    license: 'SIL Open Font License 1.1',
  },
  { subject: 'Material Design Icons', author: 'Pictogrammers', license: 'Apache 2.0' },
];

function AttributionList({ credits }: { credits: readonly MapCredit[] }): ReactElement {
  return (
    <RowCard>
      {credits.map(({ subject, author, license }) => (
        <ListRow key={subject} label={subject} description={`${author} · ${license}`} />
      ))}
    </RowCard>
  );
}

export function CreditsScreen(): ReactElement {
  return (
    <Screen title="Credits and licenses">
      <ScreenBody>
        <SectionTitle>Map</SectionTitle>
        <AttributionList credits={mapCredits} />
        <SectionTitle>Type and icons</SectionTitle>
        <AttributionList credits={DESIGN_CREDITS} />
        <SectionTitle>Open-source software</SectionTitle>
        <RowCard>
          {Object.entries(libraryLicenses).map(([name, license]) => (
            <ListRow key={name} label={name} value={license} />
          ))}
        </RowCard>
      </ScreenBody>
    </Screen>
  );
}
