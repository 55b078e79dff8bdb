import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { Portal, PortalHost } from '@gorhom/portal';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { column } from '@/theme/tokens';

/** Where a sheet's footer is drawn, and how far above the sheet's edge. */
export const SheetFoot = createContext({ hostName: '', footroom: 0 });

export function SheetFooterHost(position: BottomSheetFooterProps) {
  return (
    <BottomSheetFooter {...position}>
      <PortalHost name={useContext(SheetFoot).hostName} />
    </BottomSheetFooter>
  );
}

/** The last child of a sheet that may be long: its main action, held at the foot while the rest scrolls. */
export function SheetFooter({ children }: { children: ReactNode }) {
  const { hostName, footroom } = useContext(SheetFoot);
  const [height, setHeight] = useState(48);
  return (
    <View style={{ height }}>
      <Portal hostName={hostName}>
        <View className="bg-card px-gutter pt-3" style={[column, { paddingBottom: footroom }]}>
          <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>
        </View>
      </Portal>
    </View>
  );
}
