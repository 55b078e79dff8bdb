import { countOf, formatLength, joinDetails } from '@roomtone/core';
import { View } from 'react-native';
import { IconButton, Pill, SectionHeading } from '@/components/common';
import type { ShownSession } from '@/hooks/useRecordings';
import { zipDownloadName } from '@/services/listening/downloads';
import { isReady, lengthOf } from '@/services/listening/tracks';
import { useDownloadStore } from '@/stores/downloadStore';
import { useKeptSession } from '@/stores/keptStore';
import { PlayAllButton } from './PlayAllButton';
import { isWhole, keptSummary, sessionTitle } from './sessionWords';

interface SessionHeadingProps {
  bandId: string;
  session: ShownSession;
  onMenu: () => void;
}

export function SessionHeading({
  bandId,
  session: { date, place, takes, uploads },
  onMenu,
}: SessionHeadingProps) {
  const kept = useKeptSession(bandId, date);
  const zipPercent = useDownloadStore((downloads) => downloads[zipDownloadName(bandId, date)]);
  const seconds = lengthOf(takes);
  const title = sessionTitle(date);

  return (
    <View className="gap-2 pb-2.5">
      <SectionHeading
        title={title}
        caption={joinDetails(
          countOf(takes.length + uploads.length, 'take'),
          seconds && formatLength(seconds),
          place,
        )}
      >
        <PlayAllButton takes={takes} />
        {takes.some(isReady) && (
          <IconButton
            icon="ellipsis-vertical"
            label={`More for ${title}`}
            ground="none"
            iconSize={18}
            className="-ml-2 -mr-4"
            onPress={onMenu}
          />
        )}
      </SectionHeading>
      {(kept || zipPercent !== undefined) && (
        <View className="flex-row flex-wrap gap-2">
          {kept && (
            <Pill
              tone={isWhole(kept) ? 'good' : 'waiting'}
              icon={isWhole(kept) ? 'checkmark-circle' : 'arrow-down-circle'}
              label={joinDetails(isWhole(kept) ? 'Kept offline' : 'Keeping', keptSummary(kept))}
            />
          )}
          {zipPercent !== undefined && (
            <Pill
              tone="waiting"
              icon="download-outline"
              label={joinDetails('Downloading ZIP', zipPercent && `${zipPercent}%`)}
            />
          )}
        </View>
      )}
    </View>
  );
}
