import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsAbroad } from '../../hooks/places/useIsAbroad';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Place } from '../../lib/places';
import { OFFLINE_REQUEST_MESSAGE } from '../../lib/tripFormat';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';

function useDisabledReason(place: Place): string | null {
  const isOnline = useIsOnline();
  const isAbroad = useIsAbroad();
  if (place.isRemoved) {
    return 'This place is no longer listed, so it can’t be booked.';
  }
  if (isAbroad) {
    return 'Not available in this area';
  }
  return isOnline ? null : OFFLINE_REQUEST_MESSAGE;
}

interface RequestGuideRowProps {
  place: Place;
  /** Shown before the button. */
  children?: ReactNode;
}

export function RequestGuideRow({ place, children }: RequestGuideRowProps): ReactElement {
  const navigation = useNavigation();
  const disabledReason = useDisabledReason(place);
  return (
    <Column gap="sm">
      <Row isWrapping gap="md">
        {children}
        <Button
          label="Request guide"
          isDisabled={disabledReason !== null}
          onPress={() => navigation.navigate('RequestTrip', { placeId: place.id })}
          style={styles.button}
        />
      </Row>
      {disabledReason !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {disabledReason}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
