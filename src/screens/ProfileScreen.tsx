import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DeleteAccountButton } from '../components/account/DeleteAccountButton';
import { SignOutButton } from '../components/account/SignOutButton';
import { ThemePicker } from '../components/account/ThemePicker';
import { TierCard } from '../components/account/TierCard';
import { AppText } from '../components/common/AppText';
import { Avatar } from '../components/common/Avatar';
import { RowCard } from '../components/common/Card';
import { IconButton } from '../components/common/IconButton';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenBody } from '../components/common/ScreenBody';
import { SectionTitle } from '../components/common/SectionTitle';
import { Column, Row } from '../components/common/Stack';
import { useUser } from '../hooks/useUser';
import { formatCalendarDate } from '../utils/dateFormat';
import { formatCard } from '../utils/money';
import { formatPhoneNumber } from '../utils/phoneNumber';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const card = formatCard(user);
  return (
    <Screen title="Profile" backButton="none">
      <ScreenBody>
        <Row gap="md">
          <Avatar name={user.name ?? user.email} size={64} />
          <Column isFlexible>
            <AppText variant="subheading" numberOfLines={2}>
              {user.name}
            </AppText>
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {user.email}
            </AppText>
          </Column>
          <IconButton
            icon="pencil-outline"
            label="Edit details"
            onPress={() => navigation.navigate('EditDetails')}
          />
        </Row>
        <RowCard>
          {user.phone !== null && (
            <ListRow icon="phone-outline" label="Phone" value={formatPhoneNumber(user.phone)} />
          )}
          {user.birthDate !== null && (
            <ListRow
              icon="cake-variant-outline"
              label="Date of birth"
              value={formatCalendarDate(user.birthDate, 'long')}
            />
          )}
          <ListRow
            icon="credit-card-outline"
            label="Card"
            value={card ?? 'Add a card'}
            valueColor={card ? 'textMuted' : 'secondary'}
            onPress={() => navigation.navigate('AddCard')}
          />
        </RowCard>
        <TierCard tier={user.tier} />
        <SectionTitle>Settings</SectionTitle>
        <ThemePicker />
        <RowCard>
          <ListRow
            icon="information-outline"
            label="Credits and licenses"
            onPress={() => navigation.navigate('Credits')}
          />
        </RowCard>
        <SignOutButton />
        <DeleteAccountButton />
      </ScreenBody>
    </Screen>
  );
}
