import type { ReactElement } from 'react';
import { useStoreState } from '../../hooks/useServices';
import { Notice } from './Notice';

export function StorageNotice(): ReactElement | null {
  const { unreadRecords, hasWriteFailure } = useStoreState('storageStatus');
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
