import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '@/stores/confirmStore';

/** Asks before a screen with unsaved work is left, by Back, a swipe or anything else. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
}
