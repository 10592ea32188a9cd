import type { Incident } from '../../models/incident';
import type { IconName } from '../common/Icon';

export const INCIDENT_ICONS: Record<Incident['kind'], IconName> = {
  gap: 'gpp-maybe',
  wrong_pins: 'dialpad',
};
