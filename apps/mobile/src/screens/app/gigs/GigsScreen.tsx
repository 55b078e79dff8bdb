import { Button, IconButton, SectionHeading, Segments } from '@/components/common';
import { AddGigSheet } from '@/components/gigs/AddGigSheet';
import { DirectoryHero } from '@/components/gigs/DirectoryHero';
import { GigList } from '@/components/gigs/GigList';
import { Page, Screen, WorkspaceHeader } from '@/components/layout';
import { HouseBandDates } from '@/components/openMics/HouseBandDates';
import { BandRequests } from '@/components/venues/BandRequests';
import { useSheet } from '@/hooks/useSheet';
import { useWorkspace } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { refresh } from '@/services/queryClient';

const SECTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'requests', label: 'Requests' },
  { value: 'past', label: 'Past' },
] as const;

export function GigsScreen({ navigation, route }: ScreenProps<'Gigs'>) {
  const workspace = useWorkspace();
  const adding = useSheet();
  const isBand = workspace.kind === 'band';
  const sections = SECTIONS.filter(({ value }) => isBand || value !== 'requests');
  const section = sections.find(({ value }) => value === route.params?.section)?.value ?? 'upcoming';
  const openDirectory = () => navigation.navigate('Directory');

  const header = <WorkspaceHeader workspace={workspace} />;
  const top = (
    <>
      <SectionHeading large title="Gigs">
        {!isBand && (
          <IconButton
            icon="map-outline"
            label="Venue directory"
            ground="soft"
            iconSize={18}
            onPress={openDirectory}
          />
        )}
        <Button small kind="soft" icon="add" label="New gig" onPress={adding.show} />
      </SectionHeading>
      {isBand && <DirectoryHero onPress={openDirectory} />}
      <Segments
        options={sections}
        value={section}
        onChange={(next) => navigation.setParams({ section: next })}
      />
      {isBand && section === 'upcoming' && <HouseBandDates />}
    </>
  );

  return (
    <>
      {section === 'requests' ? (
        <Screen header={header} onRefresh={() => refresh([workspace.id])}>
          {top}
          <BandRequests />
        </Screen>
      ) : (
        <Page header={header}>
          <GigList workspace={workspace} when={section} top={top} onAdd={adding.show} />
        </Page>
      )}
      <AddGigSheet {...adding.props} workspace={workspace} />
    </>
  );
}
