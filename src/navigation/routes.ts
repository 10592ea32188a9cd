import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DetectorId } from '../models/detector';

export type Routes = {
  Onboarding: undefined;
  CreatePin: undefined;
  Alarm: undefined;
  Ringing: undefined;
  Home: undefined;
  Detector: { detectorId: DetectorId };
  Deactivate: { detectorId: DetectorId };
  ChangeThreshold: { threshold: number };
  History: undefined;
  EventDetails: { eventId: string };
  PhotoViewer: { photoId: string };
  Settings: undefined;
  ChangePin: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
