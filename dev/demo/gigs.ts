import { weekdayOf, type Gig, type GigSummary, type Page, type SetSummary } from '@roomtone/core';
import { putOnBill } from '../../apps/server/test/gigs/support';
import { sendFerriesAdvance, sendOrchardAdvance } from './advances';
import type { Cast } from './cast';

/** The Lantern Room's other shows, by days from the headline Friday. */
const OTHER_SHOWS: [days: number, actName: string, status?: 'hold'][] = [
  [-14, 'Copper Kettle Trio'],
  [-13, 'The Slow Parade'],
  [-7, 'Salt & Wire'],
  [-6, 'Marguerite Vale'],
  [1, 'Brass Tacks Revue'],
  [7, 'Low Country Radio', 'hold'],
  [8, 'The Paper Moths'],
  [15, 'Juniper Hall'],
  [21, 'Glass Harbor'],
  [29, 'Otis Lane & the Tides'],
  [36, 'Velvet Static', 'hold'],
  [42, 'The Slow Parade'],
];

/** Where The Late Ferries play away from Roomtone's venues, likewise. */
const OWN_GIGS: [days: number, venueName: string, address: string][] = [
  [-139, 'Wickford Harbor Festival', 'Town Dock, Wickford'],
  [-104, 'The Tin Roof', '41 Mill Street, Pawtucket'],
  [-76, 'Grange Hall', '9 Common Road, Little Compton'],
  [-27, 'The Tin Roof', '41 Mill Street, Pawtucket'],
  [15, 'Grange Hall', '9 Common Road, Little Compton'],
];

/** The first Friday that is a week or more away, and the days around it. */
export const fromHeadline = ({ day }: Cast, days: number) => day(7 + ((12 - weekdayOf(day(0))) % 7) + days);

/** The Late Ferries with Night Orchard at The Lantern Room, both advances sent. */
export async function headlineGig(cast: Cast): Promise<GigSummary> {
  const { items } = await cast.vera.get<Page<GigSummary>>(`/workspaces/${cast.ferries.id}/gigs`);
  const gig = items.find(({ date }) => date === fromHeadline(cast, 0));
  if (!gig) throw new Error('The demo has no headline gig');
  return gig;
}

export async function seedGigs(cast: Cast): Promise<void> {
  const { world, vera, noor, sam, ferries, orchard, lantern } = cast;
  const night = (days: number) => ({ date: fromHeadline(cast, days), doorsAt: '19:30' });
  const book = (days: number, fields = {}) =>
    sam.post<Gig>(`/venues/${lantern.id}/gigs`, { ...night(days), ...fields });
  const { items: sets } = await vera.get<Page<SetSummary>>(`/bands/${ferries.id}/sets`);

  async function attachSet(
    actId: string | undefined,
    set = sets.find(({ name }) => name.includes('headline')),
  ) {
    if (set) await vera.put(`/acts/${actId}/sets/${set.id}`);
  }

  for (const [days, actName, status] of OTHER_SHOWS) await book(days, { actName, status });
  for (const [index, [days, venueName, address]] of OWN_GIGS.entries()) {
    const { bill } = await vera.post<Gig>(`/bands/${ferries.id}/gigs`, {
      ...night(days),
      venueName,
      address,
    });
    await attachSet(bill[0]?.id, sets[index % sets.length]);
  }
  await attachSet(await putOnBill(world, (await book(-49)).id, ferries));
  await putOnBill(world, (await book(43, { status: 'hold' })).id, ferries);

  const headline = await book(0);
  const ferriesAct = await putOnBill(world, headline.id, ferries, 60);
  await attachSet(ferriesAct);
  await sendFerriesAdvance(cast, ferriesAct);
  await sendOrchardAdvance(cast, await putOnBill(world, headline.id, orchard));

  const comments = [
    [sam, 'Load in is through the side door on Canal Street. There is room for one van.'],
    [noor, 'Could we share your drum kit? We would bring cymbals and a snare.'],
    [vera, 'Of course. Dani is playing it in both sets anyway.'],
  ] as const;
  for (const [author, text] of comments) await author.post(`/gigs/${headline.id}/comments`, { text });
}
