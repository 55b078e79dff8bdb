import { joinDetails, type Act } from '@roomtone/core';
import type { ReactNode } from 'react';
import { Avatar, Card, Row } from '@/components/common';

export function ActCard({ act, handle, onPress }: { act: Act; handle?: ReactNode; onPress?: () => void }) {
  return (
    <Card className={handle ? 'pl-3' : 'px-3'}>
      <Row
        leading={<Avatar id={act.bandId ?? act.id} name={act.name} />}
        title={act.name}
        caption={joinDetails(
          act.setMinutes ? `${act.setMinutes} min set` : 'No set length',
          !act.bandId && 'Not on Roomtone',
        )}
        chevron={Boolean(onPress) && !handle}
        action={handle}
        onPress={onPress}
      />
    </Card>
  );
}
