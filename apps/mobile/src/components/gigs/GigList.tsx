import { formatDay, type GigQuery, type GigSummary, type Workspace } from '@roomtone/core';
import { useMemo, type ReactNode } from 'react';
import { EmptyNote, SectionHeading } from '@/components/common';
import { CardGap, List } from '@/components/layout';
import { useGigs } from '@/hooks/useGigs';
import { GigCard } from './GigCard';

interface GigListProps {
  workspace: Workspace;
  when: GigQuery['when'];
  top: ReactNode;
  onAdd: () => void;
}

const monthOf = (gig: GigSummary) => formatDay(gig.date, 'month');

const underMonths = (gigs: GigSummary[]) =>
  gigs.flatMap((gig, index) => {
    const previous = gigs[index - 1];
    return previous && monthOf(previous) === monthOf(gig) ? [gig] : [monthOf(gig), gig];
  });

const FIRST_STEP = {
  band: 'Request a date from a venue, or add a show that you booked yourselves.',
  venue: 'Approve a request in the Venue tab, or add a show that you booked yourselves.',
};

export function GigList({ workspace, when, top, onAdd }: GigListProps) {
  const query = useGigs(workspace.id, when);
  const items = useMemo(() => query.data && underMonths(query.data), [query.data]);
  return (
    <List
      query={query}
      items={items}
      top={top}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ItemSeparatorComponent={CardGap}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeading title={item} />
        ) : (
          <GigCard gig={item} workspace={workspace} />
        )
      }
      empty={
        when === 'past' ? (
          <EmptyNote
            icon="time-outline"
            title="No past gigs yet"
            message="A gig moves here the morning after the show."
          />
        ) : (
          <EmptyNote
            icon="ticket-outline"
            title="No gigs coming up"
            message={FIRST_STEP[workspace.kind]}
            action={{ label: 'Add a gig', kind: workspace.kind === 'band' ? 'soft' : 'main', onPress: onAdd }}
          />
        )
      }
    />
  );
}
