import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

/** Closes this screen. A second call, as from a double tap, does not close the one under it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}

/** Closes this screen once `condition` holds, for example when its subject has been deleted. */
export function useGoBackWhen(condition: boolean): void {
  const goBack = useGoBack();
  useEffect(() => {
    if (condition) {
      goBack();
    }
  }, [condition, goBack]);
}
