import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ScrollScreen } from '../../components/common/Screen';
import { SummaryRow } from '../../components/common/SummaryRow';
import { useConfirmation } from '../../components/common/useConfirmation';
import { PhotoImage } from '../../components/history/PhotoImage';
import { formatFailedAttempts } from '../../content/eventText';
import { useDateTimeFormatter } from '../../hooks/useDisplay';
import { useGoBackWhen } from '../../hooks/useGoBack';
import { usePhoto } from '../../hooks/usePhoto';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement | null {
  const { history } = useServices();
  const formatDateTime = useDateTimeFormatter();
  const photo = usePhoto(route.params.photoId);
  const { dialog, openDialog } = useConfirmation({
    icon: 'delete',
    title: 'Delete this photo?',
    message: 'Its alert stays in History. This can’t be undone.',
    confirmLabel: 'Delete',
    onConfirm: () => photo && history.deletePhoto(photo),
  });
  useGoBackWhen(!photo);
  if (!photo) {
    return null;
  }

  return (
    <ScrollScreen title="Photo" dialog={dialog}>
      <PhotoImage photo={photo} variant="full" style={styles.photo} />
      <Card>
        <SummaryRow
          icon="password"
          tone="danger"
          title={formatFailedAttempts(photo.failedAttempts)}
          caption={formatDateTime(photo.takenAt)}
        />
      </Card>
      <Button variant="danger" icon="delete" label="Delete" onPress={openDialog} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 280 },
});
