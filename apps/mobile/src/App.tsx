import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppToaster } from './components/states/AppToaster';
import { useDisplayFonts } from './components/text/useDisplayFonts';
import { layoutStyles, useTheme } from './components/theme';
import { usePhotoMatching } from './hooks/photos/usePhotoMatching';
import { createQueryClient } from './hooks/queryClient';
import { useEntitlementVerification } from './hooks/statistics/entitlement';
import { DependenciesContext } from './hooks/useDependencies';
import { OwnerDatabaseContext } from './hooks/useServiceContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Dependencies } from './ports/dependencies';
import { FatalErrorScreen } from './screens/fatalError/FatalErrorScreen';

/** A separate component, so that its state changes do not render the navigator again. */
function BackgroundTasks(): ReactNode {
  usePhotoMatching();
  useEntitlementVerification();
  return null;
}

function AppContent(): ReactNode {
  const areFontsSettled = useDisplayFonts();
  const startup = useStartup();

  // The splash screen is still visible.
  if (!areFontsSettled || startup.isPending) return null;
  if (startup.isError) return <FatalErrorScreen cause="database" onRetry={() => void startup.refetch()} />;

  const { ownerDatabase, queryClient } = startup.data;
  return (
    <OwnerDatabaseContext key={ownerDatabase.ownerId} value={ownerDatabase}>
      <QueryClientProvider client={queryClient}>
        <RootNavigator />
        <BackgroundTasks />
      </QueryClientProvider>
    </OwnerDatabaseContext>
  );
}

/** The entry point provides the safe area context. */
export function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  const { colors } = useTheme();
  const [startupQueryClient] = useState(createQueryClient);

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ActionSheetProvider>
            <QueryClientProvider client={startupQueryClient}>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <FatalErrorScreen cause="render" onRetry={resetErrorBoundary} />
                )}
              >
                <AppContent />
              </ErrorBoundary>
            </QueryClientProvider>
          </ActionSheetProvider>
          <AppToaster />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
