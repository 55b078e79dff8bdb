import { countOf, formatTime, joinDetails, type DoorEntry } from '@roomtone/core';
import { Button, Notice, Sheet } from '@/components/common';
import type { SheetControl } from '@/hooks/useSheet';
import { useVenue } from '@/hooks/useWorkspaces';

/** Stops the door over a refunded order or a second use. */
export function DoorFlagSheet({
  sheet,
  onUndo,
}: {
  sheet: SheetControl<DoorEntry>;
  onUndo: (entryId: string) => Promise<unknown>;
}) {
  const { timeZone } = useVenue();
  const entry = sheet.subject;
  if (!entry) return null;
  return (
    <Sheet
      title={entry.refunded ? 'This order was refunded' : 'Already checked in'}
      caption={joinDetails(entry.name, entry.code)}
      {...sheet.props}
    >
      {entry.refunded && <Notice message="Its tickets are no longer valid." />}
      {entry.checkedInAt ? (
        <Notice
          tone="waiting"
          message={`${countOf(entry.people, 'person', 'people')} came in under this name at ${formatTime(entry.checkedInAt, timeZone)}.`}
        />
      ) : null}
      <Button label="Back to the list" onPress={sheet.close} />
      {entry.uses > 0 && (
        <Button kind="soft" label="Undo check-in" onPress={() => onUndo(entry.id).then(sheet.close)} />
      )}
    </Sheet>
  );
}
