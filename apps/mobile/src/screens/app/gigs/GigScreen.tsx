import { useState } from 'react';
import { Loaded, Notice, Segments } from '@/components/common';
import { AdvanceSection } from '@/components/gigs/advance/AdvanceSection';
import { BillSection } from '@/components/gigs/bill/BillSection';
import { CommentLog } from '@/components/gigs/comments/CommentLog';
import { GigHero } from '@/components/gigs/GigHero';
import { GigMenu } from '@/components/gigs/GigMenu';
import { BackHeader, Screen } from '@/components/layout';
import { useGig } from '@/hooks/useGigs';
import { useWorkspace } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { refresh } from '@/services/queryClient';

const SECTIONS = [
  { value: 'advance', label: 'Advance' },
  { value: 'bill', label: 'Bill' },
  { value: 'comments', label: 'Comments' },
] as const;

export function GigScreen({ route }: ScreenProps<'Gig'>) {
  const workspace = useWorkspace();
  const query = useGig(route.params.gigId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('advance');

  return (
    <Screen
      header={<BackHeader title="Gig">{query.data && <GigMenu gig={query.data} />}</BackHeader>}
      onRefresh={() => refresh([workspace.id])}
    >
      <Loaded query={query}>
        {(gig) => (
          <>
            <GigHero gig={gig} />
            {!gig.venueId && !gig.ownBandId && (
              <Notice tone="primary" message="This venue has left Roomtone. The gig stays in your history." />
            )}
            <Segments options={SECTIONS} value={section} onChange={setSection} />
            {section === 'advance' && <AdvanceSection gig={gig} />}
            {section === 'bill' && <BillSection gig={gig} />}
            <CommentLog gig={gig} hidden={section !== 'comments'} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
