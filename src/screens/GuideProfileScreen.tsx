import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { Column, Row } from '../components/common/Stack';
import { FavoriteButton } from '../components/guides/FavoriteButton';
import { GuideProfile, GuideProfileSkeleton } from '../components/guides/GuideProfile';
import { useGuide } from '../hooks/guides/useGuide';
import { useIsOnline } from '../hooks/useIsOnline';
import type { Guide } from '../lib/guides';
import { OFFLINE_REQUEST_MESSAGE } from '../lib/tripFormat';
import { formatCompactCents } from '../utils/money';

function getDisabledReason(guide: Guide, isOnline: boolean): string | null {
  if (guide.backgroundCheck !== 'passed') {
    return 'This guide isn’t taking trips.';
  }
  return isOnline ? null : OFFLINE_REQUEST_MESSAGE;
}

export function GuideProfileScreen({
  route,
}: StaticScreenProps<{ guideId: string }>): ReactElement {
  const { guideId } = route.params;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useGuide(guideId);
  return (
    <Screen
      title="Guide profile"
      headerTrailing={query.data && <FavoriteButton guide={query.data} variant="surface" />}
    >
      <QueryBoundary query={query} subject="this guide" skeleton={<GuideProfileSkeleton />}>
        {(guide) => (
          <>
            <GuideProfile guide={guide} />
            <ScreenFooter>
              <Row gap="lg" align="flex-start">
                <Column justify="center" style={styles.rate}>
                  <AppText variant="figure">{formatCompactCents(guide.baseRateCents)}</AppText>
                  <AppText variant="caption" color="textMuted">
                    per hour
                  </AppText>
                </Column>
                <Button
                  label="Request this guide"
                  disabledReason={getDisabledReason(guide, isOnline)}
                  onPress={() => navigation.navigate('PlacePicker', { guideId })}
                  style={styles.button}
                />
              </Row>
            </ScreenFooter>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ rate: { minHeight: 52 }, button: { flex: 1 } });
