import { accountDeletionSchema, type DeletionOutlook } from '@roomtone/core';
import { Button, emailInput, FormField, Loaded, Notice, Text } from '@/components/common';
import { useDeletionOutlook } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';
import { accountServices } from '@/services/account/accountServices';
import { deleteAccount } from '@/services/account/deleteAccount';
import { showToast } from '@/stores/toastStore';

function DeletionForm({ soloBands }: Pick<DeletionOutlook, 'soloBands'>) {
  const me = useMe();
  const form = useSchemaForm(accountDeletionSchema, { email: '' }, async (proof) => {
    await deleteAccount(me.id, proof);
    showToast('Your account is deleted');
  });
  const losses = [
    ...soloBands.map(({ name }) => `Nobody else is in ${name}, so it goes too, with its songs and takes.`),
    ...accountServices
      .flatMap((service) => service.unsent?.() ?? [])
      .map((work) => `You will lose ${work} that this phone has not sent yet.`),
  ];
  return (
    <>
      <Text color="muted">
        Your bands keep the songs and takes that you added, without your name. This cannot be undone.
      </Text>
      {losses.map((loss, index) => (
        <Notice key={index} tone="waiting" message={loss} />
      ))}
      <FormField
        control={form.control}
        name="email"
        label="Type your e-mail to confirm"
        hint={me.email}
        {...emailInput}
      />
      <Notice message={form.problem} />
      <Button kind="danger" label="Delete my account" onPress={form.submit} />
    </>
  );
}

function Obstacles({ obstacles }: Pick<DeletionOutlook, 'obstacles'>) {
  return (
    <>
      <Text color="muted">
        Every band and venue needs someone in charge, so there is a step to take before you go.
      </Text>
      {obstacles.map((obstacle, index) => (
        <Notice key={index} tone="waiting" message={obstacle} />
      ))}
    </>
  );
}

/** Says what deleting the account would do, or what stands in its way. */
export function DeleteAccount() {
  return (
    <Loaded query={useDeletionOutlook()} rows={2}>
      {({ obstacles, soloBands }) =>
        obstacles.length ? <Obstacles obstacles={obstacles} /> : <DeletionForm soloBands={soloBands} />
      }
    </Loaded>
  );
}
