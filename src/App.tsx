import { NavigationContainer } from '@react-navigation/native';
import { useRef, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DoubleTapGuard } from './components/common/DoubleTapGuard';
import { Logo } from './components/common/Logo';
import { Toasts } from './components/common/Toasts';
import { DisplayContext } from './hooks/useDisplay';
import { PinDraftContext } from './hooks/usePinDraft';
import { ServicesContext, useServices, useStoreState } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import type { Services } from './services/startServices';
import { BRAND } from './theme/colors';
import { NAVIGATION_THEMES } from './theme/navigationThemes';

interface AppProps {
  services: Services;
}

/** The screens. The entry point supplies the running services and the safe-area context. */
export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ErrorBoundary onError={error => services.errorLog.logError('screen', error)}>
        <AppContent />
      </ErrorBoundary>
    </ServicesContext>
  );
}

function AppContent(): ReactElement {
  const { subscribe, getValue } = useServices().displayPreferences;
  const display = useSyncExternalStore(subscribe, getValue);
  const pinDraftRef = useRef('');

  if (!useStoreState('startup').isReady) {
    return (
      <View style={styles.launch}>
        <Logo size={120} />
      </View>
    );
  }
  return (
    <DisplayContext value={display}>
      <PinDraftContext value={pinDraftRef}>
        <GestureHandlerRootView>
          <DoubleTapGuard>
            <NavigationContainer
              theme={NAVIGATION_THEMES[display.colorScheme]}
              documentTitle={{ enabled: false }}
            >
              <AppNavigator />
            </NavigationContainer>
            <Toasts />
          </DoubleTapGuard>
        </GestureHandlerRootView>
      </PinDraftContext>
    </DisplayContext>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: BRAND.navy },
});
