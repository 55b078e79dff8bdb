import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Page, useFootroom } from './Page';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps {
  header: ReactNode;
  /** The main action, held at the foot and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling screen. Its children stand in a column, 16 apart, and the keyboard never covers a field. */
export function Screen({ header, footer, onRefresh, children }: ScreenProps) {
  const footroom = useFootroom();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Page header={header}>
      <KeyboardAwareScrollView
        bottomOffset={48 + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={usePullToRefresh(onRefresh)}
      >
        <View className="gap-4 px-gutter pt-1" style={{ paddingBottom: footer ? 24 : footroom }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: footroom - 12 }}>
          <View className="bg-pageBottom px-gutter" style={{ paddingBottom: footroom }}>
            <View
              className="gap-3 pt-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </Page>
  );
}
