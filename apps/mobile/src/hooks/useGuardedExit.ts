import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLeaveGuard } from './useLeaveGuard';

/** Asks before unsaved work is left. Once given an `exit`, as after a save or a deletion, takes it without asking. */
export function useGuardedExit(unsaved: boolean, exit: NavigationAction | undefined): void {
  const navigation = useNavigation();
  useLeaveGuard(unsaved && !exit);
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [exit, navigation]);
}
