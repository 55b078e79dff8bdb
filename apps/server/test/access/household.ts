import { addTake, makeAudio, tone } from '../support/audio';
import { inDays, uploadPicture } from '../gigs/support';
import { inHours } from '../open-mics/support';
import { evening, startPoll } from '../rehearsals/support';
import { showOnSale } from '../tickets/scene';
import { addUnclaimedListing, listVenue } from '../venues/support';

export const OPEN_MIC = {
  title: 'Open Stage',
  startsAt: inHours(48),
  lockAt: inHours(47),
  slotCount: 5,
  slotMinutes: 10,
};

/** One person who runs a band and a venue, and the id of one of every kind of record that those hold. */
export async function household(server) {
  const show = await showOnSale(server, {}, { bio: 'Folk rock', guests: [{ name: 'Ada' }] });
  const { owner: person, band, venue, gig, actId } = show;
  await server.join(person, band, 'admin');
  await listVenue(server, person, venue);
  const add = async (path, body) => (await person.post(path, body)).id;
  const find = async (table, column, value) =>
    (await server.sql(`SELECT id FROM ${table} WHERE ${column} = $1`, [value]))[0].id;

  const song = await add(`/bands/${band.id}/songs`, { title: 'Harbor Lights' });
  await person.put(`/bands/${band.id}/songs/${song}`, {
    title: 'Harbour Lights',
    baseUpdatedAt: '2020-01-01T00:00:00Z',
  });
  const audio = await makeAudio('a.wav', tone(3));
  const take = (await addTake(person, audio, { bandId: band.id })).id;
  const poll = await startPoll(person, band);
  const openMic = await add(`/venues/${venue.id}/open-mics`, OPEN_MIC);
  await person.post(`/open-mics/${openMic}/signups`, { performerName: 'Ada', songs: ['Shenandoah'] });
  await person.post(`/gigs/${gig.id}/comments`, { text: 'Load in at five' });

  const ids = {
    workspace: band.id,
    band: band.id,
    venue: venue.id,
    unlistedVenue: (await server.venue(person)).id,
    listing: (await addUnclaimedListing(server, {})).id,
    user: show.musician.user.id,
    invite: await add(`/workspaces/${band.id}/invites`, { email: 'invited@example.com' }),
    song,
    overwritten: await find('overwritten_versions', 'song_id', song),
    setList: await add(`/bands/${band.id}/sets`, { name: 'Friday', items: [] }),
    rehearsal: await add(`/bands/${band.id}/rehearsals`, { ...evening(inDays(9)), place: 'The Garage' }),
    poll: poll.id,
    slot: poll.slots[0].id,
    take,
    note: await add(`/takes/${take}/notes`, { atSec: 1, text: 'Here' }),
    bookingRequest: await add(`/bands/${band.id}/booking-requests`, {
      venueId: venue.id,
      dates: [inDays(40)],
    }),
    gig: gig.id,
    hostedGig: gig.id,
    venueGig: gig.id,
    act: actId,
    guest: await find('guests', 'act_id', actId),
    comment: await find('gig_comments', 'gig_id', gig.id),
    picture: (await uploadPicture(person, band)).id,
    venuePicture: (await uploadPicture(person, venue)).id,
    tier: show.page.tiers[0].id,
    order: (await show.buy()).id,
    openMic,
    signup: await find('open_mic_signups', 'open_mic_id', openMic),
  };
  return { person, ids, audio };
}
