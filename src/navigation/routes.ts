import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DetectorId } from '../models/detector';

export type SettingsSection = 'sound' | 'armingDelay' | 'triggerDelay' | 'clapFind' | 'permissions';

export type Routes = {
  Onboarding: undefined;
  CreatePin: undefined;
  Alarm: undefined;
  Ringing: undefined;
  Home: undefined;
  Detector: { detectorId: DetectorId };
  /** With `detectorId`, only that detector starts selected. */
  TurnOff: { detectorId?: DetectorId } | undefined;
  /** Verifies the PIN, then activates the detector. */
  ConfirmActivation: { detectorId: DetectorId };
  /** Unlocks the app, then changes what a detector reacts to. */
  ConfirmChange: { threshold: number } | { isInVehicle: boolean };
  History: undefined;
  EventDetails: { eventId: string };
  PhotoViewer: { photoId: string };
  /** Opens scrolled to `section`. */
  Settings: { section?: SettingsSection } | undefined;
  ChangePin: undefined;
  ErrorLog: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
