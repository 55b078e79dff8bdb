import { StyleSheet } from 'react-native';

/** For an overlay: touches reach its children, and pass through the rest of it. */
export const { passThrough } = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
