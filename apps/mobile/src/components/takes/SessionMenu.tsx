import { countOf, formatBytes, joinDetails, type Day } from '@roomtone/core';
import { MenuSheet } from '@/components/common';
import type { SheetControl } from '@/hooks/useSheet';
import { useWholeSession } from '@/hooks/useTakes';
import { downloadZip } from '@/services/listening/downloads';
import { keepSession, removeKeptSession } from '@/services/listening/keptSessions';
import { isReady, sizeOf } from '@/services/listening/tracks';
import { useKeptSession } from '@/stores/keptStore';
import { sessionTitle } from './sessionWords';

/** Acts on the whole session, whatever filter the list shows it through. */
export function SessionMenu({
  bandId,
  date,
  ...sheet
}: { bandId: string; date: Day } & SheetControl['props']) {
  const kept = useKeptSession(bandId, date);
  const takes = (useWholeSession(bandId, date).data ?? kept)?.takes.filter(isReady);
  return (
    <MenuSheet
      {...sheet}
      title={sessionTitle(date)}
      caption={
        takes ? joinDetails(countOf(takes.length, 'take'), formatBytes(sizeOf(takes))) : 'The whole session'
      }
      items={[
        kept
          ? {
              title: 'Remove from this phone',
              caption: 'The band keeps its takes',
              icon: 'close-circle-outline',
              onPress: () => removeKeptSession(kept),
            }
          : {
              title: 'Keep offline',
              caption: 'Plays on this phone with no signal',
              icon: 'arrow-down-circle-outline',
              onPress: () => keepSession(bandId, date),
            },
        {
          title: 'Download ZIP',
          caption: 'Every take as an MP3',
          icon: 'download-outline',
          onPress: () => downloadZip(bandId, date),
        },
      ]}
    />
  );
}
