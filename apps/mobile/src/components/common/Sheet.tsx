import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useState } from 'react';
import { ThemeScope, useScheme } from '@/theme/ThemeScope';
import { SheetPanel, SLIDE_MS, type SheetProps } from './SheetPanel';

export { SheetFooter } from './SheetFooter';
export { useSheetGuard } from './SheetPanel';

/** A bottom sheet. Its children exist only while it shows, so a form inside starts afresh each time. */
export function Sheet(sheet: SheetProps) {
  const { open } = sheet;
  // The portal's host gives its children no keys, so without this a sheet would remount as another closed.
  const key = useId();
  const scheme = useScheme();
  const navigation = useContext(NavigationContext);
  const [showing, setShowing] = useState({ open, mounted: open, opening: 0 });
  if (open !== showing.open) setShowing({ open, mounted: true, opening: showing.opening + Number(open) });

  useEffect(() => {
    if (open || !showing.mounted) return;
    const timer = setTimeout(() => setShowing((now) => ({ ...now, mounted: now.open })), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open, showing.mounted]);

  if (!showing.mounted) return null;
  // A portal draws elsewhere in the tree, so the screen's theme and navigation are carried over.
  return (
    <Portal>
      <NavigationContext key={key} value={navigation}>
        <ThemeScope
          scheme={scheme}
          aria-hidden={!open}
          accessibilityViewIsModal={open}
          className={`absolute inset-0 overflow-hidden ${open ? '' : 'pointer-events-none'}`}
        >
          <SheetPanel key={showing.opening} {...sheet} />
        </ThemeScope>
      </NavigationContext>
    </Portal>
  );
}
