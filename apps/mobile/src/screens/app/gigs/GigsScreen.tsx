import { EmptyNote, SectionHeading } from '@/components/common';
import { Screen, WorkspaceHeader } from '@/components/layout';
import { useWorkspace } from '@/hooks/useWorkspaces';

export function GigsScreen() {
  return (
    <Screen header={<WorkspaceHeader workspace={useWorkspace()} />}>
      <SectionHeading large title="Gigs" />
      <EmptyNote
        icon="ticket-outline"
        title="No gigs yet"
        message="Each show gets one page, shared by the venue and its bands."
      />
    </Screen>
  );
}
