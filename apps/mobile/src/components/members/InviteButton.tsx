import { newInviteSchema, WORKSPACE_ROLES, type Workspace } from '@roomtone/core';
import { Controller } from 'react-hook-form';
import { Button, emailInput, FormField, Notice, Sheet, useSheetGuard } from '@/components/common';
import { useSendInvite } from '@/hooks/useInvites';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/stores/toastStore';
import { RoleChoice } from './RoleChoice';

function InviteForm({ workspace: { id, kind }, onDone }: { workspace: Workspace; onDone: () => void }) {
  const send = useSendInvite(id);
  const form = useSchemaForm(
    newInviteSchema,
    { email: '', role: WORKSPACE_ROLES[kind].regular },
    async (invite) => {
      await send(invite);
      onDone();
      showToast(`Invited ${invite.email}`);
    },
  );
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        hint="They don’t need an account yet."
        {...emailInput}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleChoice kind={kind} value={field.value} onChange={field.onChange} />}
      />
      <Notice message={form.problem} />
      <Button label="Send invite" onPress={form.submit} />
    </>
  );
}

export function InviteButton({ workspace }: { workspace: Workspace }) {
  const sheet = useSheet();
  return (
    <>
      <Button small icon="person-add" label="Invite" onPress={sheet.show} />
      <Sheet {...sheet.props} title={workspace.kind === 'band' ? 'Invite a bandmate' : 'Invite staff'}>
        <InviteForm workspace={workspace} onDone={sheet.close} />
      </Sheet>
    </>
  );
}
