import { useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyNote, IconButton, Loaded, SearchField, SectionHeading } from '@/components/common';
import { BackHeader, CardGap, List, Page, useFootroom } from '@/components/layout';
import { DirectoryMap } from '@/components/venues/directory/DirectoryMap';
import { VenueCard } from '@/components/venues/directory/VenueCard';
import { useDebounced } from '@/hooks/useDebounced';
import { useDirectory, useRoughPosition } from '@/hooks/useDirectory';
import type { ScreenProps } from '@/navigation/routes';

export function DirectoryScreen({ route }: ScreenProps<'Directory'>) {
  const [typed, setTyped] = useState(route.params?.search ?? '');
  const [onMap, setOnMap] = useState(false);
  const footroom = useFootroom();
  const { position, askAgain } = useRoughPosition();
  const search = useDebounced(typed.trim());
  const query = useDirectory(search, position);

  const empty = (
    <EmptyNote
      icon="storefront-outline"
      title={search ? 'No venue matches' : 'No venues listed yet'}
      message={
        search
          ? 'Try part of the name, or a city nearby.'
          : 'Rooms appear here as they join. You can add a gig at any room from the Gigs tab.'
      }
    />
  );

  return (
    <Page
      header={
        <View className="gap-3">
          <BackHeader title="Venue directory">
            <IconButton
              icon={onMap ? 'list-outline' : 'map-outline'}
              label={onMap ? 'Show list' : 'Show map'}
              onPress={() => setOnMap(!onMap)}
            />
          </BackHeader>
          <SearchField label="Search by name or city" value={typed} onChange={setTyped} />
        </View>
      }
    >
      {onMap ? (
        <View className="flex-1 gap-3 px-gutter pt-1" style={{ paddingBottom: footroom - 8 }}>
          <Loaded query={query}>
            {(venues) =>
              venues.length ? (
                <DirectoryMap venues={venues} onMore={query.hasNextPage ? query.fetchNextPage : undefined} />
              ) : (
                empty
              )
            }
          </Loaded>
        </View>
      ) : (
        <List
          query={query}
          items={query.data}
          keyExtractor={(venue) => venue.id}
          renderItem={({ item }) => <VenueCard venue={item} />}
          ItemSeparatorComponent={CardGap}
          empty={empty}
          top={
            <SectionHeading title={position ? 'Nearest first' : 'By name'}>
              {!position && <Button small kind="soft" icon="navigate" label="Near me" onPress={askAgain} />}
            </SectionHeading>
          }
        />
      )}
    </Page>
  );
}
