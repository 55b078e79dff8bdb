import { useWindowDimensions } from 'react-native';

/** Whether a narrow phone or large text leaves a row no room for extras. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
