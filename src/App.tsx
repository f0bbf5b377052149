import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from './components/common/ToastHost';
import { useAppStartup } from './hooks/useAppStartup';
import { createQueryClient } from './lib/queryClient';
import { AppNavigation } from './navigation/AppNavigation';
import { ServicesContext, type AppServices } from './services/appServices';
import { useThemeStore } from './stores/themeStore';
import { ThemeContext, themes } from './styles/theme';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const isRestored = useAppStartup(services, queryClient);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useThemeStore((state) => state.preference);
  const theme = themes[preference === 'system' ? systemScheme : preference];

  useEffect(() => services.applyColorScheme(preference), [services, preference]);

  if (!isRestored) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView
            style={[styles.root, { backgroundColor: theme.colors.background }]}
          >
            <AppNavigation />
            <ToastHost />
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ThemeContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
