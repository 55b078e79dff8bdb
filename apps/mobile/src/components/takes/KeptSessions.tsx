import { formatBytes, joinDetails } from '@roomtone/core';
import { View } from 'react-native';
import { IconButton, Row, RowCard, SectionHeading } from '@/components/common';
import { removeKeptSession } from '@/services/listening/keptSessions';
import { bandNameOf, sizeOf } from '@/services/listening/tracks';
import { keptKey, useKeptStore } from '@/stores/keptStore';
import { keptSummary, sessionTitle } from './sessionWords';

/** Every band's sessions that this phone keeps for offline, with their sizes. */
export function KeptSessions() {
  const sessions = Object.values(useKeptStore()).sort((a, b) => b.date.localeCompare(a.date));
  const size = formatBytes(sizeOf(sessions.flatMap((session) => session.takes)));
  return (
    <View className="gap-2.5">
      <SectionHeading title="Kept sessions" caption={sessions.length ? `${size} on this phone` : undefined} />
      <RowCard>
        {sessions.map((session) => (
          <Row
            key={keptKey(session.bandId, session.date)}
            icon="headset-outline"
            title={sessionTitle(session.date)}
            caption={joinDetails(bandNameOf(session.bandId), keptSummary(session))}
            action={
              <IconButton
                icon="trash-outline"
                label={`Remove ${sessionTitle(session.date)} from this phone`}
                ground="none"
                color="muted"
                iconSize={20}
                className="-mr-3"
                onPress={() => removeKeptSession(session)}
              />
            }
          />
        ))}
        {!sessions.length && (
          <Row
            icon="headset-outline"
            title="None yet"
            caption="To listen with no signal, choose Keep offline in a session’s menu."
          />
        )}
      </RowCard>
    </View>
  );
}
