import { describeSetItem, formatKeyInSet, joinDetails, type SetItem } from '@roomtone/core';
import type { ReactNode } from 'react';
import { Card, Pill, Row, Text } from '@/components/common';

interface SetSongRowProps {
  item: SetItem;
  number: number;
  handle: ReactNode;
  onPress: () => void;
}

export function SetSongRow({ item, number, handle, onPress }: SetSongRowProps) {
  const inMain = item.section === 'main';
  const key = formatKeyInSet(item);
  return (
    <Card className={inMain ? 'pl-3' : 'mx-2 pl-4'}>
      <Row
        title={item.title}
        caption={joinDetails(item.durationSec === null && 'No length', describeSetItem(item))}
        leading={
          inMain && (
            <Text variant="strong" color="muted" tabular className="min-w-4 text-center">
              {number}
            </Text>
          )
        }
        trailing={key !== null && <Pill label={key} />}
        action={handle}
        onPress={onPress}
      />
    </Card>
  );
}
