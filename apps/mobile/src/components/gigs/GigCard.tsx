import { useNavigation } from '@react-navigation/native';
import {
  billTitle,
  describeGigNight,
  gigTitleFor,
  type BilledAct,
  type GigSummary,
  type Workspace,
} from '@roomtone/core';
import { View } from 'react-native';
import { Card, Icon, Pill, Text, Touchable } from '@/components/common';
import { DateTile } from './DateTile';
import { GigStatusPill } from './GigStatusPill';

function AdvanceProgress({ acts }: { acts: BilledAct[] }) {
  const sent = acts.filter((act) => act.advanceState !== 'unsent').length;
  if (acts.some((act) => act.advanceState === 'changed'))
    return <Pill tone="waiting" label="Advance changed" />;
  if (!sent) return <Pill tone="neutral" label="No advance yet" />;
  return (
    <Pill icon="checkmark" label={acts.length > 1 ? `${sent} of ${acts.length} advances` : 'Advance sent'} />
  );
}

export function GigCard({ gig, workspace }: { gig: GigSummary; workspace: Workspace }) {
  const navigation = useNavigation();
  const ownAct = gig.bill.find((act) => act.bandId === workspace.id);
  const others = gig.bill.filter((act) => act !== ownAct);

  return (
    <Touchable onPress={() => navigation.navigate('Gig', { gigId: gig.id })}>
      <Card className="flex-row gap-3 p-3.5">
        <DateTile day={gig.date} solid={gig.status === 'confirmed'} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="strong" numberOfLines={2} className="flex-1">
              {gigTitleFor(workspace, gig)}
            </Text>
            <Icon name="chevron-forward" size={18} color="muted" />
          </View>
          <Text variant="caption" color="muted">
            {describeGigNight(gig, 'short')}
          </Text>
          {ownAct && others.length > 0 && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              With {billTitle(others)}
            </Text>
          )}
          <View className="mt-2 flex-row flex-wrap gap-1.5">
            <GigStatusPill status={gig.status} />
            {gig.status === 'confirmed' && <AdvanceProgress acts={ownAct ? [ownAct] : gig.bill} />}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
