import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** Keeps the display on while this screen is in front. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // A system may refuse, as when saving battery, and there is then nothing to release.
      const granted = activateKeepAwakeAsync(tag).then(
        () => true,
        () => false,
      );
      return () => void granted.then((awake) => (awake ? deactivateKeepAwake(tag) : undefined));
    }, [tag]),
  );
}
