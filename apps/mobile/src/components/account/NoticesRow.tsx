import { messageOf } from '@/api/errors';
import { Button, Row, SwitchRow } from '@/components/common';
import { usePreferences, useSavePreferences } from '@/hooks/useAccount';

const ROW = {
  icon: 'mail-outline',
  title: 'E-mail notices',
  caption: 'Invites, polls, rehearsals, gigs',
} as const;

export function NoticesRow() {
  const { data, error, refetch } = usePreferences();
  const save = useSavePreferences();
  if (data)
    return <SwitchRow {...ROW} on={data.wantsNotices} onChange={(wantsNotices) => save({ wantsNotices })} />;
  if (!error) return <Row {...ROW} />;
  return (
    <Row
      {...ROW}
      caption={messageOf(error)}
      action={<Button small kind="soft" label="Retry" onPress={refetch} />}
    />
  );
}
