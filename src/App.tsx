import { NavigationContainer } from '@react-navigation/native';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Logo } from './components/common/Logo';
import { Toasts } from './components/common/Toasts';
import { DisplayContext } from './hooks/useDisplay';
import { ServicesContext } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/startServices';
import { BRAND } from './theme/colors';
import { NAVIGATION_THEMES } from './theme/navigationThemes';

interface AppProps {
  services: Services;
}

/** The screens. The entry point supplies the running services and the safe-area context. */
export function App({ services }: AppProps): ReactElement {
  const { subscribe, getValue } = services.displayPreferences;
  const display = useSyncExternalStore(subscribe, getValue);
  const { isReady } = useStore(services.stores.startup);

  if (!isReady) {
    return (
      <View style={styles.launch}>
        <Logo size={120} />
      </View>
    );
  }
  return (
    <ServicesContext value={services}>
      <DisplayContext value={display}>
        <GestureHandlerRootView>
          <NavigationContainer
            theme={NAVIGATION_THEMES[display.colorScheme]}
            documentTitle={{ enabled: false }}
          >
            <AppNavigator />
          </NavigationContainer>
          <Toasts />
        </GestureHandlerRootView>
      </DisplayContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: BRAND.navy },
});
