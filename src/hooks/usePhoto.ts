import type { IntruderPhoto } from '../models/intruderPhoto';
import { useStoreState } from './useServices';

export function usePhoto(photoId: string | null): IntruderPhoto | undefined {
  const { items } = useStoreState('photos');
  return photoId === null ? undefined : items.find(photo => photo.id === photoId);
}
