import { useNavigation } from '@react-navigation/native';
import {
  ADVANCE_PART_LABELS,
  countOf,
  filledAdvanceParts,
  guestHeadCount,
  type AdvancePart,
} from '@roomtone/core';
import { Notice, Pill, Row, RowCard } from '@/components/common';
import type { OpenAdvance } from '@/hooks/useAdvance';
import { AdvanceDelivery } from './AdvanceDelivery';
import { PART_ICONS } from './partIcons';
import { RunOfShowCard } from './RunOfShowCard';

/** One act's advance at a glance. Each part opens on a screen of its own. */
export function ActAdvance({ gig, act, advance }: OpenAdvance) {
  const navigation = useNavigation();
  const open = (part: AdvancePart) =>
    navigation.navigate('AdvancePart', { gigId: gig.id, actId: act.id, part });

  function partRow(part: AdvancePart, summary = 'Added') {
    const isFilled = filledAdvanceParts(advance).includes(part);
    const isMissing = !isFilled && part !== 'guestList';
    const flag = advance.changedParts.includes(part) ? 'Changed' : isMissing && 'Missing';
    const value = isFilled ? summary : 'No guests';
    const opens = isFilled || act.canWrite;
    return (
      <Row
        icon={PART_ICONS[part]}
        title={ADVANCE_PART_LABELS[part]}
        value={flag ? undefined : value}
        trailing={flag && <Pill tone="waiting" label={flag} />}
        chevron={opens}
        onPress={opens ? () => open(part) : undefined}
      />
    );
  }

  return (
    <>
      {advance.carriedOver && (
        <Notice
          tone="primary"
          message="Started from your last advance. Check the times before you send it."
        />
      )}
      <RunOfShowCard advance={advance} onEdit={act.canWrite ? () => open('runOfShow') : undefined} />
      <RowCard>
        {partRow('bio')}
        {partRow('photos', countOf(advance.photos.length, 'photo'))}
        {partRow('stagePlot')}
        {advance.guestList && partRow('guestList', countOf(guestHeadCount(advance.guestList), 'guest'))}
      </RowCard>
      {act.canWrite && act.bandId !== null && <AdvanceDelivery gig={gig} act={act} advance={advance} />}
    </>
  );
}
