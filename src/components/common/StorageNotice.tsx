import type { ReactElement } from 'react';
import { NEWER_FORMAT_TEXT } from '../../content/settingsText';
import { useStoreState } from '../../hooks/useServices';
import { Notice } from './Notice';

export function StorageNotice(): ReactElement | null {
  const { unreadRecords, hasNewerFormat, hasWriteFailure } = useStoreState('storageStatus');
  if (hasNewerFormat) {
    return <Notice message={NEWER_FORMAT_TEXT} />;
  }
  if (hasWriteFailure) {
    return (
      <Notice
        tone="danger"
        message="Your latest changes aren’t saved yet. Free up some storage: Lapwing keeps trying."
      />
    );
  }
  if (unreadRecords.length > 0) {
    return (
      <Notice message="Some of your saved data can’t be read right now. Lapwing keeps trying." />
    );
  }
  return null;
}
