import { ADVANCE_PART_LABELS } from '@roomtone/core';
import { Loaded } from '@/components/common';
import { BioEditor } from '@/components/gigs/editors/BioEditor';
import { GuestListEditor } from '@/components/gigs/editors/GuestListEditor';
import { PhotosEditor } from '@/components/gigs/editors/PhotosEditor';
import { RunOfShowEditor } from '@/components/gigs/editors/RunOfShowEditor';
import { StagePlotEditor } from '@/components/gigs/editors/StagePlotEditor';
import { ReceivedPart } from '@/components/gigs/advance/ReceivedPart';
import { BackHeader, Screen } from '@/components/layout';
import { useActAdvance } from '@/hooks/useAdvance';
import type { ScreenProps } from '@/navigation/routes';

const EDITORS = {
  runOfShow: RunOfShowEditor,
  bio: BioEditor,
  photos: PhotosEditor,
  stagePlot: StagePlotEditor,
  guestList: GuestListEditor,
};

/** One part of an act's advance: its editor for those who write it, and a page to read for the rest. */
export function AdvancePartScreen({ route }: ScreenProps<'AdvancePart'>) {
  const { part } = route.params;
  const query = useActAdvance(route.params);
  const header = <BackHeader title={ADVANCE_PART_LABELS[part]} />;
  const Editor = EDITORS[part];

  if (query.data?.act.canWrite) return <Editor header={header} {...query.data} />;
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <Loaded query={query}>{(found) => <ReceivedPart part={part} {...found} />}</Loaded>
    </Screen>
  );
}
