import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getIncidentSummary } from '../../content/incidentText';
import { useDisplay } from '../../hooks/useDisplay';
import { useServices } from '../../hooks/useServices';
import type { Incident } from '../../models/incident';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { useCardStyle } from '../common/Card';
import { SummaryRow } from '../common/SummaryRow';
import { INCIDENT_ICONS } from './incidentIcons';
import { getDeleteActionProps, SwipeToDelete } from './SwipeToDelete';

const TONES: Record<Incident['kind'], Tone> = { gap: 'warning', wrong_pins: 'danger' };

interface IncidentRowProps {
  incident: Incident;
  nowMs: number;
}

export function IncidentRow({ incident, nowMs }: IncidentRowProps): ReactElement {
  const { history } = useServices();
  const cardStyle = useCardStyle();
  const summary = getIncidentSummary(incident, nowMs, useDisplay().uses24HourClock);
  const deleteIncident = (): void => history.deleteIncident(incident.id);
  return (
    <SwipeToDelete onDelete={deleteIncident}>
      {() => (
        <View accessible {...getDeleteActionProps(deleteIncident)} style={[cardStyle, styles.card]}>
          <SummaryRow
            icon={INCIDENT_ICONS[incident.kind]}
            tone={TONES[incident.kind]}
            {...summary}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
