import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppToaster } from './components/states/AppToaster';
import { BusyOverlay } from './components/states/BusyOverlay';
import { useDisplayFonts } from './components/text/useDisplayFonts';
import { layoutStyles, useTheme } from './components/theme';
import { useIsAccountChanging } from './hooks/account/accountChange';
import { useMergePromptAfterSignIn } from './hooks/account/signedOutEvents';
import { useSyncTriggers } from './hooks/account/sync';
import { usePhotoMatching } from './hooks/photos/usePhotoMatching';
import { createQueryClient } from './hooks/queryClient';
import { useEntitlementVerification } from './hooks/statistics/entitlement';
import { DependenciesContext } from './hooks/useDependencies';
import { SessionContext } from './hooks/useServiceContext';
import { useSessionLoader } from './hooks/useSessionLoader';
import { RootNavigator } from './navigation/RootNavigator';
import type { Dependencies } from './ports/dependencies';
import { FatalErrorScreen } from './screens/fatalError/FatalErrorScreen';

/** A separate component, so that its state changes do not render the navigator again. */
function BackgroundTasks(): ReactNode {
  usePhotoMatching();
  useEntitlementVerification();
  useSyncTriggers();
  useMergePromptAfterSignIn();
  return useIsAccountChanging() && <BusyOverlay label="One moment…" />;
}

function AppContent(): ReactNode {
  const areFontsSettled = useDisplayFonts();
  const { data, isPending, isError, refetch } = useSessionLoader();

  // At launch, the splash screen is still visible.
  if (!areFontsSettled || isPending) return null;
  if (isError) return <FatalErrorScreen cause="database" onRetry={() => void refetch()} />;

  return (
    <SessionContext key={data.sessionId} value={data.session}>
      <QueryClientProvider client={data.queryClient}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <FatalErrorScreen cause="render" onRetry={resetErrorBoundary} />
          )}
        >
          <RootNavigator />
          <BackgroundTasks />
        </ErrorBoundary>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** The entry point provides the safe area context. */
export function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  const { colors } = useTheme();
  const [loaderQueryClient] = useState(createQueryClient);

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ActionSheetProvider>
            <QueryClientProvider client={loaderQueryClient}>
              <AppContent />
            </QueryClientProvider>
          </ActionSheetProvider>
          <AppToaster />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
