import { useNavigation } from '@react-navigation/native';
import { dayIn, type Day, type Workspace } from '@roomtone/core';
import { Sheet } from '@/components/common';
import { useCreateGig } from '@/hooks/useGigs';
import { GigForm, type GigFormValues } from './GigForm';

interface AddGigSheetProps {
  open: boolean;
  onClose: () => void;
  /** A venue adds a gig in its own room, and a band one at a venue that it types in. */
  workspace: Workspace;
  date?: Day;
}

/** Adds a gig and opens its page. */
export function AddGigSheet({ workspace, date, ...sheet }: AddGigSheetProps) {
  const navigation = useNavigation();
  const create = useCreateGig(workspace);
  const isBand = workspace.kind === 'band';

  async function add(gig: GigFormValues) {
    const { id } = await create(gig);
    sheet.onClose();
    navigation.navigate('Gig', { gigId: id });
  }

  return (
    <Sheet
      {...sheet}
      title="Add a gig"
      caption={isBand ? 'For a show that you booked outside Roomtone' : workspace.name}
    >
      <GigForm
        typedVenue={isBand}
        isNew
        initial={{
          date: date ?? dayIn(new Date(), workspace.timeZone),
          doorsAt: '19:30',
          venueName: '',
          address: '',
        }}
        onSave={add}
      />
    </Sheet>
  );
}
