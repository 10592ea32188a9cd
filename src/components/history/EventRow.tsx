import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { getEventCaption } from '../../content/eventText';
import { useColors, useTimeFormatter } from '../../hooks/useDisplay';
import { usePhoto } from '../../hooks/usePhoto';
import { useServices } from '../../hooks/useServices';
import type { AlarmEvent } from '../../models/alarmEvent';
import { SPACING } from '../../theme/spacing';
import { useCardStyle } from '../common/Card';
import { DETECTOR_ICONS, Icon } from '../common/Icon';
import { SummaryRow } from '../common/SummaryRow';
import { Touchable } from '../common/Touchable';
import { getEventTone } from './eventTone';
import { PhotoImage } from './PhotoImage';
import { getDeleteActionProps, SwipeToDelete } from './SwipeToDelete';

export const EventRow = memo(EventRowContent);

function EventRowContent({ event }: { event: AlarmEvent }): ReactElement {
  const navigation = useNavigation();
  const { history } = useServices();
  const colors = useColors();
  const cardStyle = useCardStyle();
  const formatTime = useTimeFormatter();
  const photo = usePhoto(event.photoId);
  const deleteEvent = (): void => history.deleteEvent(event.id);

  return (
    <SwipeToDelete onDelete={deleteEvent}>
      {isSwiped => (
        <View style={[cardStyle, styles.card]}>
          <Touchable
            {...getDeleteActionProps(deleteEvent)}
            onPress={() => !isSwiped && navigation.navigate('EventDetails', { eventId: event.id })}
            style={styles.summary}
          >
            <SummaryRow
              icon={DETECTOR_ICONS[event.detectorId]}
              tone={getEventTone(event)}
              title={DETECTOR_TEXT[event.detectorId].name}
              caption={getEventCaption(event, formatTime)}
            >
              {!photo && <Icon name="chevron-right" color={colors.muted} />}
            </SummaryRow>
          </Touchable>
          {photo && (
            <Touchable
              aria-label="View photo"
              onPress={() => !isSwiped && navigation.navigate('PhotoViewer', { photoId: photo.id })}
              style={styles.photoButton}
            >
              <PhotoImage photo={photo} variant="thumbnail" style={styles.thumbnail} />
            </Touchable>
          )}
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  summary: { flex: 1, padding: SPACING.md, paddingRight: SPACING.xs },
  photoButton: { paddingRight: SPACING.md },
  thumbnail: { width: 48, height: 48 },
});
