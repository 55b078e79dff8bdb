import { Text } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { StoredCharts } from '@/components/offline/StoredCharts';
import { KeptSessions } from '@/components/takes/KeptSessions';

export function OfflineStorageScreen() {
  return (
    <Screen header={<BackHeader title="Offline storage" />}>
      <KeptSessions />
      <StoredCharts />
      <Text variant="caption" color="muted" className="text-center">
        Removing something from this phone never takes it from the band.
      </Text>
    </Screen>
  );
}
