import {
  billTitle,
  countOf,
  describeGigNight,
  formatMoment,
  formatTimeOfDay,
  GIG_STATUS_LABELS,
  guestHeadCount,
  joinDetails,
  readRunOfShow,
} from '@roomtone/core';
import { render } from '../../http/views';
import type { AdvancedGig } from '../gigs.service';

/** Every sent advance of a gig, on one page that prints well. */
export function renderAdvancePage(gig: AdvancedGig): string {
  const acts = gig.bill.map(({ name, setMinutes, advance }) => ({
    name,
    caption: joinDetails(
      setMinutes && `${setMinutes} min set`,
      advance?.sentAt ? `Sent ${formatMoment(advance.sentAt, gig.timeZone)}` : 'No advance yet',
    ),
    advance: advance && {
      ...advance,
      ...readRunOfShow(advance.runOfShow),
      headCount: countOf(guestHeadCount(advance.guestList ?? []), 'guest'),
      formatTimeOfDay,
    },
  }));
  return render('gigs/advance', {
    title: `Advance: ${billTitle(gig.bill)} at ${gig.venueName}`,
    night: describeGigNight(gig, 'full'),
    venueName: gig.venueName,
    address: gig.address,
    status: gig.status,
    statusLabel: GIG_STATUS_LABELS[gig.status],
    acts,
  });
}
