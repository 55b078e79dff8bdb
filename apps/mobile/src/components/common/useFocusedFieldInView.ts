import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentRef } from 'react';
import { TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Enough for the field's label, and for the sheet's title above a first field. */
const HEADROOM = 96;

/** A tall sheet shrinks above the keyboard, and iOS leaves its focused field wherever that puts it. */
export function useFocusedFieldInView() {
  const scrollerRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // A field of another sheet has no place in this one, and gets no answer.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollerRef.current?.scrollTo({ y: Math.max(0, top - HEADROOM) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollerRef, contentRef };
}
