import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { BrandMark } from '../components/common/BrandMark';
import { Button } from '../components/common/Button';
import { Landscape } from '../components/common/Landscape';
import { Notice } from '../components/common/Notice';
import { Column } from '../components/common/Stack';
import { SosButton } from '../components/emergency/SosButton';
import { useSessionStore } from '../stores/sessionStore';
import { landscapeColors } from '../styles/brand';
import { ThemeContext, themes, useTheme } from '../styles/theme';
import { spacing } from '../styles/tokens';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { sky, ground } = landscapeColors[useTheme().scheme];
  const expiredEmail = useSessionStore(({ session }) =>
    session?.token === null ? session.user.email : undefined,
  );
  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: sky }}
      contentContainerStyle={styles.page}
    >
      <Column gap="sm" align="center" style={[styles.brand, { marginTop: insets.top }]}>
        <BrandMark height={84} />
        <AppText role="heading" variant="display">
          Trailhail
        </AppText>
        <AppText color="textMuted" align="center">
          A local guide, wherever the trail starts.
        </AppText>
      </Column>
      <View style={styles.landscape}>
        <Landscape />
      </View>
      {/* The ground is dark in both themes. */}
      <ThemeContext value={themes.dark}>
        <Column
          gap="md"
          style={[
            styles.actions,
            { backgroundColor: ground, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {expiredEmail !== undefined && (
            <Notice tone="info" message="You’ve been signed out. Sign in to continue." />
          )}
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button
            label="Sign in"
            variant="outline"
            onPress={() => navigation.navigate('SignIn', { email: expiredEmail })}
          />
        </Column>
      </ThemeContext>
      {expiredEmail !== undefined && (
        <SosButton style={[styles.sosButton, { top: insets.top + spacing.sm }]} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  brand: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  // The negative margin hides the antialiased edge between the artwork and the ground.
  landscape: { flexGrow: 2, flexBasis: 200, maxHeight: 340, marginBottom: -1 },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  sosButton: { position: 'absolute', right: spacing.lg },
});
