import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { DETECTOR_ICONS } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { ScrollScreen } from '../../components/common/Screen';
import { SummaryRow } from '../../components/common/SummaryRow';
import { Touchable } from '../../components/common/Touchable';
import { useConfirmation } from '../../components/common/useConfirmation';
import { EventFacts } from '../../components/history/EventFacts';
import { getEventTone } from '../../components/history/eventTone';
import { MotionEvidence } from '../../components/history/MotionEvidence';
import { PhotoImage } from '../../components/history/PhotoImage';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { getEventHeadline, PHOTO_NOTE_TEXT } from '../../content/eventText';
import { useGoBackWhen } from '../../hooks/useGoBack';
import { usePhoto } from '../../hooks/usePhoto';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useDateTimeFormatter } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/routes';

export function EventDetailsScreen({
  navigation,
  route,
}: ScreenProps<'EventDetails'>): ReactElement | null {
  const { eventId } = route.params;
  const { history } = useServices();
  const formatDateTime = useDateTimeFormatter();
  const event = useStoreState('events').items.find(({ id }) => id === eventId);
  const photo = usePhoto(event?.photoId ?? null);
  const { dialog, openDialog } = useConfirmation({
    icon: 'delete',
    title: 'Delete this alert?',
    message: photo ? 'Its photo is deleted too. This can’t be undone.' : 'This can’t be undone.',
    confirmLabel: 'Delete',
    onConfirm: () => history.deleteEvent(eventId),
  });
  useGoBackWhen(!event);
  if (!event) {
    return null;
  }

  return (
    <ScrollScreen
      title={DETECTOR_TEXT[event.detectorId].name}
      headerAccessory={
        <IconButton icon="delete-outline" label="Delete alert" onPress={openDialog} />
      }
      dialog={dialog}
    >
      <Card>
        <SummaryRow
          icon={DETECTOR_ICONS[event.detectorId]}
          tone={getEventTone(event)}
          title={getEventHeadline(event)}
          caption={formatDateTime(event.triggeredAt)}
        />
      </Card>
      {event.trace && (
        <MotionEvidence
          trace={event.trace}
          thresholdMps2={event.traceThreshold}
          cause={event.cause}
        />
      )}
      {photo && (
        <Touchable
          aria-label="View photo"
          onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
        >
          <PhotoImage photo={photo} variant="preview" style={styles.photo} />
        </Touchable>
      )}
      {event.note && <Notice tone="primary" message={PHOTO_NOTE_TEXT[event.note]} />}
      {event.wasInterrupted && (
        <Notice message="Lapwing was closed, or the phone turned off, while this was ringing." />
      )}
      <EventFacts event={event} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.2 },
});
