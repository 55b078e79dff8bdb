import { totalsOfSet, type SetItem, type SetList } from '@roomtone/core';
import { useState } from 'react';
import { IconButton } from '@/components/common';
import { BackHeader, Page } from '@/components/layout';
import { ChartSettingsSheet } from '@/components/songs/viewer/ChartSettingsSheet';
import { useChartSettings } from '@/hooks/useChartSettings';
import { useSheet } from '@/hooks/useSheet';
import { Pager } from './Pager';
import { PerformBar } from './PerformBar';
import { PerformChart } from './PerformChart';

interface PerformanceProps {
  set: SetList;
  current: SetItem;
  onTurnTo: (item: SetItem) => void;
}

/** A set's charts side by side, Main and then Maybe. */
export function Performance({ set, current, onTurnTo }: PerformanceProps) {
  const [scrolling, setScrolling] = useState(false);
  const reading = useSheet();
  const { bandId, items } = set;
  const { settings, change } = useChartSettings(bandId, current.songId);
  const index = items.indexOf(current);
  const place = current.section === 'main' ? `${index + 1} of ${totalsOfSet(items).mainCount}` : 'Maybe';

  function turnTo(item: SetItem) {
    setScrolling(false);
    onTurnTo(item);
  }

  return (
    <Page
      header={
        <BackHeader down title={place}>
          <IconButton icon="text" label="Text size and speed" onPress={reading.show} />
        </BackHeader>
      }
    >
      <Pager
        items={items}
        index={index}
        keyOf={(item) => item.songId}
        onTurnTo={turnTo}
        renderPage={(item) => (
          <PerformChart
            bandId={bandId}
            item={item}
            scrolling={scrolling && item === current}
            onEnd={() => setScrolling(false)}
          />
        )}
      />
      <PerformBar
        previous={items[index - 1]}
        next={items[index + 1]}
        onTurnTo={turnTo}
        scrolling={scrolling}
        onToggleScrolling={() => setScrolling(!scrolling)}
      />
      <ChartSettingsSheet sheet={reading} written={null} settings={settings} change={change} />
    </Page>
  );
}
