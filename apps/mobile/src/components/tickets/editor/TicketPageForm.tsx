import {
  countOf,
  formatDay,
  MAX_TICKET_TIERS,
  ticketPageDraftSchema,
  type TicketSetup,
  type TierDraft,
} from '@roomtone/core';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, Notice, RowCard, SectionHeading, SwitchRow } from '@/components/common';
import { Screen } from '@/components/layout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSaveTicketPage } from '@/hooks/useTickets';
import { showToast } from '@/stores/toastStore';
import { FeeModeField } from './FeeModeField';
import { TierFields } from './TierFields';

interface TicketPageFormProps {
  gigId: string;
  setup: TicketSetup;
  header: ReactNode;
  onSaved: () => void;
}

export function TicketPageForm({ gigId, setup, header, onSaved }: TicketPageFormProps) {
  const { page, capacity, confirmed } = setup;
  const save = useSaveTicketPage(gigId);
  const { control, setValue, submit, problem, unsaved } = useSchemaForm(
    ticketPageDraftSchema,
    {
      feeMode: page?.feeMode ?? 'pass',
      published: page?.published ?? confirmed,
      tiers: page?.tiers ?? [
        { name: 'General admission', priceCents: undefined, quantity: capacity ?? undefined },
      ],
    },
    async (draft) => {
      await save(draft);
      showToast(draft.published && !page?.published ? 'Ticket page published' : 'Ticket page saved');
      onSaved();
    },
  );
  const { fields, append, remove } = useFieldArray({ control, name: 'tiers', keyName: 'key' });
  const [tiers, published] = useWatch({ control, name: ['tiers', 'published'] });
  useLeaveGuard(unsaved);

  const offered = tiers.reduce((sum, tier) => sum + (tier.quantity || 0), 0);
  const changeLabel = published ? 'Publish' : 'Unpublish';
  const saveLabel = published === Boolean(page?.published) ? 'Save' : changeLabel;

  return (
    <Screen
      header={header}
      footer={
        <>
          <Notice message={problem} />
          <Button label={saveLabel} onPress={submit} />
        </>
      }
    >
      <SectionHeading large title={setup.title} caption={formatDay(setup.date, 'long')} />
      {!setup.doorsAt && (
        <Notice tone="waiting" message="Buyers will see no doors time. Set one in the gig’s menu." />
      )}
      {fields.map(({ key, id }, index) => (
        <TierFields
          key={key}
          control={control}
          index={index}
          saved={page?.tiers.find((tier) => tier.id === id)}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {capacity !== null && offered > capacity && (
        <Notice
          tone="waiting"
          message={`That is ${countOf(offered, 'ticket')} for a room that holds ${capacity}.`}
        />
      )}
      {fields.length < MAX_TICKET_TIERS && (
        <Button kind="soft" icon="add" label="Add tier" onPress={() => append({ name: '' } as TierDraft)} />
      )}
      <FeeModeField control={control} rate={setup.cardRate} />
      <RowCard>
        <SwitchRow
          title="Published"
          caption={
            confirmed || published
              ? 'Anyone with the link can buy, and your embedded calendar links to it.'
              : 'Confirm the gig to publish its page.'
          }
          disabled={!confirmed && !page?.published}
          on={published}
          onChange={(on) => setValue('published', on, { shouldDirty: true })}
        />
      </RowCard>
    </Screen>
  );
}
