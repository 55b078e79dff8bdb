import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLeaveGuard } from './useLeaveGuard';

/** Asks before unsaved work is left, and returns the way out for when the work is done with. */
export function useGuardedExit(unsaved: boolean): (exit: NavigationAction) => void {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  useLeaveGuard(unsaved && !exit);
  // Leaving waits a render, for the guard to stand down.
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [exit, navigation]);
  return setExit;
}
