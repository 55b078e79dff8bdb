import { EmptyNote, SectionHeading } from '@/components/common';
import { Screen, WorkspaceHeader } from '@/components/layout';
import { useBand } from '@/hooks/useWorkspaces';

export function RehearseScreen() {
  return (
    <Screen header={<WorkspaceHeader workspace={useBand()} />}>
      <SectionHeading large title="Rehearse" />
      <EmptyNote
        icon="mic-outline"
        title="No recordings yet"
        message="Your band’s takes gather here, session by session."
      />
    </Screen>
  );
}
