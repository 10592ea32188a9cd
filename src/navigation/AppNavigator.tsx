import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';
import { PinGate } from '../components/pin/PinGate';
import { useAppMode } from '../hooks/useAppMode';
import { useServices } from '../hooks/useServices';
import { DEFAULT_STATUS_BAR_STYLE } from '../hooks/useStatusBarStyle';
import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { RingingScreen } from '../screens/alarm/RingingScreen';
import { DetectorScreen } from '../screens/detector/DetectorScreen';
import { EventDetailsScreen } from '../screens/history/EventDetailsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { PhotoViewerScreen } from '../screens/history/PhotoViewerScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { CreatePinScreen } from '../screens/onboarding/CreatePinScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ConfirmActivationScreen } from '../screens/pin/ConfirmActivationScreen';
import { ConfirmChangeScreen } from '../screens/pin/ConfirmChangeScreen';
import { TurnOffScreen } from '../screens/pin/TurnOffScreen';
import { ChangePinScreen } from '../screens/settings/ChangePinScreen';
import { ErrorLogScreen } from '../screens/settings/ErrorLogScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { Routes } from './routes';
import { useTurnOffRequest } from './useTurnOffRequest';

const Stack = createNativeStackNavigator<Routes>();

/** A PIN entered for a screen also holds for its child screens. Leaving them locks again. */
const PARENT_ROUTES: Partial<Record<keyof Routes, keyof Routes>> = {
  ConfirmChange: 'Detector',
  EventDetails: 'History',
  PhotoViewer: 'History',
  ChangePin: 'Settings',
  ErrorLog: 'Settings',
};

function renderBehindPin({ children }: { children: ReactElement }): ReactElement {
  return <PinGate>{children}</PinGate>;
}

/** Only the current mode's screens exist, so there is nothing to go back to from an alarm. */
export function AppNavigator(): ReactElement {
  const { appLock } = useServices();
  const mode = useAppMode();
  const lastParentRoute = useRef<keyof Routes>(null);
  useTurnOffRequest();

  function handleFocus(routeName: keyof Routes): void {
    const parentRoute = PARENT_ROUTES[routeName] ?? routeName;
    if (parentRoute !== lastParentRoute.current) {
      lastParentRoute.current = parentRoute;
      appLock.lockApp();
    }
  }

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, statusBarStyle: DEFAULT_STATUS_BAR_STYLE }}
      screenListeners={({ route }) => ({ focus: () => handleFocus(route.name) })}
    >
      {mode === 'theftAlarm' && (
        <Stack.Screen name="Alarm" component={AlarmScreen} options={{ animation: 'none' }} />
      )}
      {mode === 'dismissibleAlarm' && (
        <Stack.Screen name="Ringing" component={RingingScreen} options={{ animation: 'none' }} />
      )}
      {mode === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {(mode === 'onboarding' || mode === 'pinLost') && (
        <Stack.Screen name="CreatePin" component={CreatePinScreen} />
      )}
      {mode === 'main' && (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Detector" component={DetectorScreen} />
          <Stack.Screen name="TurnOff" component={TurnOffScreen} />
          <Stack.Screen name="ConfirmActivation" component={ConfirmActivationScreen} />
          <Stack.Screen name="ConfirmChange" component={ConfirmChangeScreen} />
          <Stack.Group screenLayout={renderBehindPin}>
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="EventDetails" component={EventDetailsScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen
              name="Settings"
              component={SettingsScreen}
              // On iOS, swiping back from anywhere would compete with the volume slider.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="ChangePin" component={ChangePinScreen} />
            <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
