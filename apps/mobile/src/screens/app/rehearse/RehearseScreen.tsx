import { SectionHeading, Segments } from '@/components/common';
import { Page, Screen, WorkspaceHeader } from '@/components/layout';
import { RecordHero } from '@/components/recorder/RecordHero';
import { PollsSection } from '@/components/rehearsals/PollsSection';
import { ScheduleSection } from '@/components/rehearsals/ScheduleSection';
import { RecordingsList } from '@/components/takes/RecordingsList';
import { RecoveredTakes } from '@/components/uploads/RecoveredTakes';
import { useWaitingPolls } from '@/hooks/usePolls';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { ACCOUNT, refresh } from '@/services/queryClient';

export type RehearseSection = 'recordings' | 'schedule' | 'polls';

export function RehearseScreen({ route, navigation }: ScreenProps<'Rehearse'>) {
  const band = useBand();
  const section = route.params?.section ?? 'recordings';
  const sections = [
    { value: 'recordings', label: 'Recordings' },
    { value: 'schedule', label: 'Schedule' },
    { value: 'polls', label: 'Polls', badge: useWaitingPolls() },
  ] as const;

  const header = <WorkspaceHeader workspace={band} />;
  const top = (
    <>
      <SectionHeading large title="Rehearse" />
      <RecordHero />
      <RecoveredTakes />
      <Segments
        options={sections}
        value={section}
        onChange={(chosen) => navigation.setParams({ section: chosen })}
      />
    </>
  );

  return section === 'recordings' ? (
    <Page header={header}>
      <RecordingsList bandId={band.id} top={top} />
    </Page>
  ) : (
    <Screen header={header} onRefresh={() => refresh([band.id], [ACCOUNT])}>
      {top}
      {section === 'polls' ? <PollsSection /> : <ScheduleSection />}
    </Screen>
  );
}
