import { MAX_INCIDENT_COUNT, type Incident } from '../../models/incident';
import type { Stores } from '../../stores/stores';

/** Adds `incident`, or replaces the one with its id. The oldest are evicted past the limit. */
export function saveIncident(stores: Stores, incident: Incident): void {
  const otherIncidents = stores.incidents.getState().items.filter(({ id }) => id !== incident.id);
  stores.incidents.setState({ items: [incident, ...otherIncidents].slice(0, MAX_INCIDENT_COUNT) });
}
