import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { JournalSession } from './JournalSession';
import { CrashScreen } from './screens/CrashScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { StartupScreen } from './screens/StartupScreen';
import { loadStartupSnapshot, shareDatabaseFile, type StartupSnapshot } from './services/startupService';
import { palette } from './theme';
import type { AppDependencies } from './types/dependencies';

interface Props {
  dependencies: AppDependencies;
}

function StartupStates({ dependencies }: Props): ReactElement {
  const [startup, setStartup] = useState<StartupSnapshot | 'loading' | 'failed'>('loading');

  const startSession = useCallback(
    ({ discardsDraft } = { discardsDraft: false }) => {
      setStartup('loading');
      loadStartupSnapshot(dependencies, discardsDraft).then(setStartup, (error: unknown) => {
        console.warn('loadStartupSnapshot failed', error);
        setStartup('failed');
      });
    },
    [dependencies],
  );
  useEffect(() => startSession(), [startSession]);

  if (startup === 'loading') return <StartupScreen />;
  if (startup === 'failed')
    return <RecoveryScreen onRetry={startSession} onShareFile={() => shareDatabaseFile(dependencies)} />;
  const discardDraft = (): void => startSession({ discardsDraft: true });
  return (
    <ErrorBoundary
      fallback={
        <CrashScreen onRestart={startSession} onDiscardDraft={startup.draft ? discardDraft : undefined} />
      }
    >
      <JournalSession snapshot={startup} />
    </ErrorBoundary>
  );
}

/** The entry point provides the safe-area context around it. */
export function App({ dependencies }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <KeyboardProvider preload={false}>
        <StartupStates dependencies={dependencies} />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
});
