import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';
import { ModalBackground } from './components/common/PortalModal';
import { ServicesContext, useServiceContext } from './context/ServicesContext';
import { useAppDispatch } from './hooks/storeHooks';
import { useAppStateChange } from './hooks/useAppStateChange';
import { createInitialState } from './navigation/createInitialState';
import { RootStack } from './navigation/RootStack';
import { sweepOrphanedPhotos } from './services/photoFileService';
import type { StartupSnapshot } from './services/startupService';
import { createAppStore } from './store/createAppStore';
import { journalApi } from './store/journalApi';
import { refreshEntitlement } from './store/proAccessSlice';
import { navigationTheme, paperTheme } from './theme/libraryThemes';

const PHOTO_SWEEP_DELAY_MS = 3000;

/** Starts the work that the first screen does not wait for. */
function BackgroundTasks(): null {
  const dispatch = useAppDispatch();
  const context = useServiceContext();
  useEffect(() => {
    dispatch(refreshEntitlement());
    const timeoutId = setTimeout(
      () => sweepOrphanedPhotos(context).catch(console.warn),
      PHOTO_SWEEP_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [context, dispatch]);
  useAppStateChange(status => {
    if (status === 'active') dispatch(refreshEntitlement());
  });
  return null;
}

/** The app with an open journal. */
export function JournalSession({ snapshot }: { snapshot: StartupSnapshot }): ReactElement {
  const [store] = useState(() => createAppStore(snapshot));
  // A restart creates another store. Resetting this one clears its cache timers.
  useEffect(
    () => () => {
      store.dispatch(journalApi.util.resetApiState());
    },
    [store],
  );
  return (
    <ServicesContext value={snapshot.context}>
      <StoreProvider store={store}>
        <NavigationContainer theme={navigationTheme} initialState={createInitialState(snapshot.draft)}>
          <PaperProvider theme={paperTheme}>
            <ModalBackground>
              <RootStack />
            </ModalBackground>
          </PaperProvider>
        </NavigationContainer>
        <BackgroundTasks />
      </StoreProvider>
    </ServicesContext>
  );
}
