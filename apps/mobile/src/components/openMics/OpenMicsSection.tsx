import { useNavigation } from '@react-navigation/native';
import { countOf, type OpenMic } from '@roomtone/core';
import { View } from 'react-native';
import { Button, EmptyNote, Loaded, Row, RowCard, SectionHeading } from '@/components/common';
import { DateTile } from '@/components/gigs/DateTile';
import { useOpenMics } from '@/hooks/useOpenMics';
import { useVenue } from '@/hooks/useWorkspaces';
import { OpenMicCard } from './OpenMicCard';
import { dayOfNight } from './wording';

/** The current venue's open mics and jams: those to come, then earlier ones. */
export function OpenMicsSection() {
  const navigation = useNavigation();
  const venue = useVenue();
  const coming = useOpenMics(venue.id, 'coming');
  const past = useOpenMics(venue.id, 'past');
  const open = (night: OpenMic) => () => navigation.navigate('OpenMic', { openMicId: night.id });
  const plan = {
    label: 'Plan a night',
    icon: 'add',
    onPress: () => navigation.navigate('OpenMicEditor'),
  } as const;

  return (
    <View className="gap-3">
      <Loaded query={coming} rows={3}>
        {(nights) =>
          nights.length ? (
            <>
              <SectionHeading title="Coming up">
                <Button small kind="soft" {...plan} />
              </SectionHeading>
              {nights.map((night) => (
                <OpenMicCard key={night.id} night={night} onPress={open(night)} />
              ))}
            </>
          ) : (
            <EmptyNote
              icon="mic-outline"
              title="Open the stage"
              message="Plan an open mic or jam. Performers sign up from a link or a QR code, with no account."
              action={plan}
            />
          )
        }
      </Loaded>
      {coming.hasNextPage && <Button kind="plain" label="Show later nights" onPress={coming.fetchNextPage} />}

      {past.data?.length ? (
        <View className="mt-2 gap-3">
          <SectionHeading title="Earlier" />
          <RowCard>
            {past.data.map((night) => (
              <Row
                key={night.id}
                leading={<DateTile day={dayOfNight(night)} />}
                title={night.title}
                caption={countOf(night.taken, 'performer')}
                chevron
                onPress={open(night)}
              />
            ))}
          </RowCard>
        </View>
      ) : null}
      {past.hasNextPage && <Button kind="plain" label="Show earlier nights" onPress={past.fetchNextPage} />}
    </View>
  );
}
