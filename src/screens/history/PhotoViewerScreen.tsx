import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ScrollScreen } from '../../components/common/Screen';
import { TextButton } from '../../components/common/TextButton';
import { useConfirmation } from '../../components/common/useConfirmation';
import { PhotoImage } from '../../components/history/PhotoImage';
import { formatFailedAttempts, getEventHeadline } from '../../content/eventText';
import { DisplayContext, useDisplay } from '../../hooks/useDisplay';
import { useGoBackWhen } from '../../hooks/useGoBack';
import { usePhoto } from '../../hooks/usePhoto';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useDateTimeFormatter } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/spacing';

/** Dark in both color schemes, so that a photo taken in dim light can be made out. */
export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement | null {
  const { history } = useServices();
  const display = useDisplay();
  const darkDisplay = useMemo(() => ({ ...display, colorScheme: 'dark' as const }), [display]);
  const formatDateTime = useDateTimeFormatter();
  const photo = usePhoto(route.params.photoId);
  const event = useStoreState('events').items.find(({ id }) => id === photo?.eventId);
  const { dialog, openDialog } = useConfirmation({
    icon: 'delete',
    title: 'Delete this photo?',
    message: 'Its alert stays in History. This can’t be undone.',
    confirmLabel: 'Delete',
    onConfirm: () => photo && history.deletePhoto(photo),
  });
  useGoBackWhen(!photo || !event);
  if (!photo || !event) {
    return null;
  }

  return (
    <DisplayContext value={darkDisplay}>
      <ScrollScreen
        title="Photo"
        headerAccessory={<TextButton label="Delete" tone="neutral" onPress={openDialog} />}
        dialog={dialog}
      >
        <PhotoImage photo={photo} variant="full" style={styles.photo} />
        <View style={styles.caption}>
          <AppText variant="heading" isCentered>
            {event.failedAttempts
              ? formatFailedAttempts(event.failedAttempts)
              : getEventHeadline(event)}
          </AppText>
          <AppText variant="subtitle" isMuted isCentered>
            {formatDateTime(photo.takenAt)}
          </AppText>
        </View>
      </ScrollScreen>
    </DisplayContext>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the photo to the edges of the screen.
  photo: { flexGrow: 1, minHeight: 280, marginHorizontal: -SPACING.lg },
  caption: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
