import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardSetup } from '../../hooks/account/useCardSetup';
import type { CardSetup } from '../../lib/account';
import { getErrorMessage, isPermanentError } from '../../lib/apiErrors';
import { useServices } from '../../services/appServices';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { StateMessage } from '../common/StateMessage';

function CardFormSkeleton(): ReactElement {
  return (
    <Skeleton style={useStyles().skeleton}>
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock height={52} />
      <SkeletonBlock width="30%" height={14} />
      <Row justify="space-between">
        <SkeletonBlock width="48%" height={52} />
        <SkeletonBlock width="48%" height={52} />
      </Row>
      <SkeletonBlock height={52} borderRadius={radii.pill} />
    </Skeleton>
  );
}

interface HostedCardFormProps {
  setup: CardSetup;
  onReturn(): void;
}

function HostedCardForm({ setup, onReturn }: HostedCardFormProps): ReactElement {
  const styles = useStyles();
  const { CardFormView } = useServices();
  // Following a later theme change would reload the form and erase its input.
  const [scheme] = useState(useTheme().scheme);
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (loadStatus === 'failed') {
    return (
      <StateMessage
        icon="credit-card-off-outline"
        title="Couldn’t load the card form"
        message="Check your signal and try again."
        action={{ label: 'Retry', onPress: () => setLoadStatus('loading') }}
      />
    );
  }
  return (
    <Column isFlexible>
      <CardFormView
        formUrl={`${setup.formUrl}${setup.formUrl.includes('?') ? '&' : '?'}theme=${scheme}`}
        returnUrl={setup.returnUrl}
        onLoad={() => setLoadStatus((status) => (status === 'loading' ? 'loaded' : status))}
        onError={() => setLoadStatus('failed')}
        onReturn={onReturn}
      />
      {loadStatus === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <CardFormSkeleton />
        </View>
      )}
    </Column>
  );
}

/** Shows the processor's card form, then attaches the saved card to the account. */
export function CardSetupPanel({ onSaved }: { onSaved?(): void }): ReactElement {
  const { setupQuery, confirmation } = useCardSetup(onSaved);

  function restartSetup(): void {
    confirmation.reset();
    void setupQuery.refetch();
  }

  if (confirmation.isError) {
    const retryConfirmation = (): void => confirmation.mutate(confirmation.variables);
    const onPress = isPermanentError(confirmation.error) ? restartSetup : retryConfirmation;
    return (
      <StateMessage
        icon="credit-card-off-outline"
        title="Your card isn’t saved yet"
        message={getErrorMessage(confirmation.error)}
        action={{ label: 'Retry', onPress }}
      />
    );
  }
  if (!confirmation.isIdle || setupQuery.isFetching) {
    return <CardFormSkeleton />;
  }
  return (
    <QueryBoundary query={setupQuery} subject="the card form" skeleton={<CardFormSkeleton />}>
      {(setup) => <HostedCardForm setup={setup} onReturn={() => confirmation.mutate(setup.id)} />}
    </QueryBoundary>
  );
}

const useStyles = createStyleHook((colors) => ({
  skeleton: { padding: spacing.lg },
  cover: { backgroundColor: colors.background },
}));
