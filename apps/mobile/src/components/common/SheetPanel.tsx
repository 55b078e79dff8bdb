import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { confirmDiscard } from '@/stores/confirmStore';
import { useColors } from '@/theme/ThemeScope';
import { column } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { SectionHeading } from './SectionHeading';
import { SheetFoot, SheetFooterHost } from './SheetFooter';
import { useFocusedFieldInView } from './useFocusedFieldInView';

export const SLIDE_MS = 220;
const SLIDE = { duration: SLIDE_MS };

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  caption?: string;
  children: ReactNode;
}

const GuardContext = createContext<((unsaved: boolean) => void) | undefined>(undefined);

/** For a form inside a sheet: asks before the sheet is dismissed with unsaved work. */
export function useSheetGuard(unsaved: boolean): void {
  const setUnsaved = useContext(GuardContext);
  useEffect(() => {
    setUnsaved?.(unsaved);
    return () => setUnsaved?.(false);
  }, [setUnsaved, unsaved]);
}

const Grip = () => <View className="my-2.5 h-1 w-10 self-center rounded-full bg-wave" />;

export function SheetPanel({ open, onClose, title, caption, children }: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const { scrollerRef, contentRef } = useFocusedFieldInView();
  const [unsaved, setUnsaved] = useState(false);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const foot = { hostName: useId(), footroom: 24 + (keyboard ? 0 : insets.bottom) };
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

  function dismiss() {
    if (unsaved) void confirmDiscard().then((discard) => discard && onClose());
    else onClose();
  }

  useAndroidBack(open, dismiss);
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    if (!open) sheet.current?.close();
  }, [open]);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={dismiss} className="flex-1">
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismiss} className="flex-1 bg-scrim" />
      </Animated.View>
      <SheetFoot value={foot}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={position}
          animationConfigs={SLIDE}
          // Leaves no hidden padding below the sheet for a browser to scroll a focused field into.
          overDragResistanceFactor={0}
          enablePanDownToClose={!unsaved}
          onClose={() => open && onClose()}
          bottomInset={keyboard}
          maxDynamicContentSize={height - keyboard - insets.top - 24}
          handleComponent={Grip}
          footerComponent={SheetFooterHost}
          backgroundComponent={null}
          style={{ backgroundColor: useColors().card, borderTopLeftRadius: 24, borderTopRightRadius: 24 }}
        >
          <BottomSheetScrollView ref={scrollerRef} keyboardShouldPersistTaps="handled">
            <View
              ref={contentRef}
              collapsable={false}
              className="gap-4 px-gutter"
              style={[column, { paddingBottom: foot.footroom }]}
            >
              <SectionHeading title={title} caption={caption}>
                <IconButton
                  icon="close"
                  label="Close"
                  ground="none"
                  color="muted"
                  className="-mr-3"
                  onPress={dismiss}
                />
              </SectionHeading>
              <GuardContext value={setUnsaved}>{children}</GuardContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetFoot>
    </View>
  );
}
