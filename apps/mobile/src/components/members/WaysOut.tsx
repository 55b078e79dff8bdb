import { bandDeletionSchema, type Workspace } from '@roomtone/core';
import { Button, FormField, Notice, Row, RowCard, Sheet, Text } from '@/components/common';
import { useDeleteBand, useLeave } from '@/hooks/useMembers';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSheet } from '@/hooks/useSheet';
import { confirm } from '@/stores/confirmStore';
import { showToast } from '@/stores/toastStore';

function DeleteBandForm({ band }: { band: Workspace }) {
  const deleteBand = useDeleteBand(band.id);
  const form = useSchemaForm(bandDeletionSchema, { name: '' }, async (proof) => {
    await deleteBand(proof);
    showToast(`Deleted ${band.name}`);
  });
  return (
    <>
      <Text color="muted">
        Its recordings, songs, set lists and schedule are deleted for every member. Venues that have booked
        you are told, but no show is cancelled. This cannot be undone.
      </Text>
      <FormField
        control={form.control}
        name="name"
        label="Type the band’s name to confirm"
        hint={band.name}
        autoCorrect={false}
      />
      <Notice message={form.problem} />
      <Button kind="danger" label="Delete for everyone" onPress={form.submit} />
    </>
  );
}

/** Leaving a band or venue and, for a band's admins, deleting it. */
export function WaysOut({ workspace }: { workspace: Workspace }) {
  const { id, kind, name, role } = workspace;
  const deletion = useSheet();
  const leaveWorkspace = useLeave(id);

  async function leave() {
    const message = `What you added stays with the ${kind}. To come back, you would need a new invite.`;
    if (!(await confirm({ title: `Leave ${name}?`, message, action: 'Leave', destructive: true }))) return;
    await leaveWorkspace();
    showToast(`You left ${name}`);
  }

  return (
    <>
      <RowCard>
        <Row danger icon="exit-outline" title={`Leave ${kind}`} onPress={leave} />
        {role === 'admin' && <Row danger icon="trash-outline" title="Delete band" onPress={deletion.show} />}
      </RowCard>
      <Sheet {...deletion.props} title="Delete this band?">
        <DeleteBandForm band={workspace} />
      </Sheet>
    </>
  );
}
