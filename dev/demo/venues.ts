import type { BookingRequest, Workspace } from '@roomtone/core';
import { uploadPicture } from '../../apps/server/test/gigs/support';
import { addUnclaimedListing, listVenue } from '../../apps/server/test/venues/support';
import type { Cast } from './cast';
import { fromHeadline } from './gigs';
import { drawStage } from './pictures';
import { LANTERN_LISTING, STAFFED_LISTINGS, UNCLAIMED_LISTINGS } from './rooms';
import { setCalled } from './sets';

const RULES = { minLeadDays: 14, maxLeadDays: 180, targetPerWeek: 2, closedWeekdays: [0, 1] };

async function fillLanternInbox(cast: Cast): Promise<void> {
  const { world, noor, orchard, lantern } = cast;
  const nights = (...offsets: number[]) => offsets.map((days) => fromHeadline(cast, days));
  await world.visitor.post(`/embed/${lantern.id}/booking`, {
    name: 'Moth Choir',
    email: 'hello@mothchoir.example',
    links: 'mothchoir.example\nvideo.example/moth-choir-live',
    dates: nights(27, 29),
    message: 'Five voices and a pump organ, touring down from Burlington. Happy to open for anyone.',
  });

  const set = await setCalled(noor, orchard, 'Opening set');
  await noor.post(`/bands/${orchard.id}/booking-requests`, {
    venueId: lantern.id,
    dates: nights(13, 14, 22),
    setListId: set.id,
    message:
      'Our first record is nearly out and we would love to launch it with you. We drew 90 last time in town.',
  });
}

export async function seedVenues(cast: Cast): Promise<void> {
  const { world, olive, vera, ferries, lantern } = cast;
  const photo = await uploadPicture(olive, lantern, await drawStage('#F59E0B'));
  await listVenue(world, olive, lantern, { ...LANTERN_LISTING, ...RULES, photoId: photo.id });
  await fillLanternInbox(cast);

  const booker = await world.person('Jo Hartley', 'jo@example.com');
  const [zephyr, boilerHouse, hollowOak] = await Promise.all(
    STAFFED_LISTINGS.map(async (listing) =>
      listVenue(world, booker, await world.venue(booker, listing), {
        ...listing,
        ...RULES,
        targetPerWeek: 4,
      }),
    ),
  );
  await Promise.all(UNCLAIMED_LISTINGS.map((listing) => addUnclaimedListing(world, listing)));

  const pitch = (venue: Workspace | undefined, ...offsets: number[]) =>
    vera.post<BookingRequest>(`/bands/${ferries.id}/booking-requests`, {
      venueId: venue?.id,
      dates: offsets.map((days) => fromHeadline(cast, days)),
      message: 'Harbor folk-rock from Providence, with an hour of our own songs.',
    });
  const declined = await pitch(boilerHouse, 28);
  await booker.post(`/booking-requests/${declined.id}/decline`, {
    note: 'We are full that month. Try us again in summer.',
  });
  const approved = await pitch(hollowOak, 34, 35, 49);
  await booker.post(`/booking-requests/${approved.id}/approve`, { dates: approved.dates.slice(1, 2) });
  await pitch(zephyr, 56, 57);
}
