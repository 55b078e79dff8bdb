import { inDays, pictureForm, plainPicture } from '../gigs/support';
import { takeForm } from '../support/audio';
import { tier } from '../tickets/support';
import { OPEN_MIC } from './household';

/** Every route that needs no bearer token, by what guards it instead. */
export const PUBLIC_ROUTES = {
  'nothing: it is meant for everyone': [
    'GET /health',
    'POST /auth/link',
    'GET /open',
    'GET /directory',
    'GET /directory/{id}',
    'GET /embed/{id}/booking',
    'POST /embed/{id}/booking',
    'GET /embed/{id}/calendar',
    'GET /tickets/{slug}',
    'POST /tickets/{slug}',
    'GET /open-mic/{id}',
    'POST /open-mic/{id}',
  ],
  'a random token': [
    'GET /sign-in',
    'POST /auth/verify',
    'GET /claim',
    'POST /claim',
    'GET /advance/{token}',
    'GET /orders/{token}',
    'GET /orders/{token}/pay',
    'GET /s/{token}',
    'GET /open-mic/{id}/signups/{signupId}',
  ],
  'a signature': [
    'GET /streams/{recordingId}/{listenerId}/{span}.mp3',
    'GET /media/{id}/{rendition}',
    'GET /gigs/{id}/advance',
    'GET /open-mic/{id}/signups/{signupId}/cancel',
    'POST /open-mic/{id}/signups/{signupId}/cancel',
    'POST /webhooks/stripe',
  ],
};

/** Every route that any account may call. All others are for members only. */
export const ACCOUNT_ROUTES = [
  'POST /auth/sign-out',
  'POST /auth/sign-out-everywhere',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'GET /me/deletion',
  'GET /me/preferences',
  'PUT /me/preferences',
  'GET /me/waiting-polls',
  'GET /me/invites',
  'POST /me/invites/{id}/accept',
  'POST /me/invites/{id}/decline',
  'GET /workspaces',
  'POST /bands',
  'POST /venues',
  'GET /time-zones',
  'POST /feedback',
  'POST /takes',
  'POST /media',
];

/** What a path's second id is, by the word before it. */
export const INNER_IDS = {
  members: 'user',
  songs: 'song',
  sets: 'setList',
  bill: 'act',
  photos: 'picture',
  guests: 'guest',
  comments: 'comment',
  door: 'order',
  signups: 'signup',
};

const setOfOne = (id) => ({ name: 'Friday', items: [{ songId: id('song') }] });
const openMic = (id) => ({ ...OPEN_MIC, houseBandId: id('band') });

/** A good request to each route that takes ids in its body or query. `id` gives one of a kind. */
export const REQUESTS_WITH_IDS = {
  'POST /bands/{bandId}/sets': setOfOne,
  'PUT /bands/{bandId}/sets/{id}': setOfOne,
  'PUT /polls/{id}/votes': (id) => ({ votes: [{ slotId: id('slot'), value: 'yes' }] }),
  'POST /polls/{id}/confirm': (id) => ({ slotId: id('slot') }),
  'POST /takes': (id, audio) =>
    takeForm(audio, {
      bandId: id('band'),
      songId: id('song'),
      rehearsalId: id('rehearsal'),
      marks: [{ kind: 'song', atSec: 1.5, songId: id('song') }],
    }),
  'GET /bands/{bandId}/sessions': (id) => ({ songId: id('song') }),
  'PATCH /takes/{id}': (id) => ({ songId: id('song') }),
  'PUT /takes/{id}/splits': (id) => ({
    removedIds: [id('take')],
    parts: [{ id: id('take'), songId: id('song'), startSec: 0, endSec: 2 }],
  }),
  'PUT /venues/{id}/listing': (id) => ({
    name: 'The Lantern Room',
    city: 'Providence',
    address: '41 Wharf Street',
    timeZone: 'UTC',
    photoId: id('venuePicture'),
  }),
  'POST /bands/{id}/booking-requests': (id) => ({
    venueId: id('venue', 'unlistedVenue'),
    setListId: id('setList'),
    dates: [inDays(50)],
  }),
  'PUT /gigs/{id}/bill': (id) => ({ actIds: [id('act')] }),
  'PATCH /acts/{id}/advance': (id) => ({ photoIds: [id('picture')], stagePlotId: id('picture') }),
  'POST /gigs/{id}/comments': (id) => ({ text: 'Hello', workspaceId: id('band') }),
  'POST /media': async (id) => pictureForm({ id: id('band') }, await plainPicture().jpeg().toBuffer()),
  'PUT /gigs/{id}/ticket-page': (id) => ({
    feeMode: 'pass',
    published: true,
    tiers: [{ ...tier(), id: id('tier') }],
  }),
  'POST /venues/{venueId}/open-mics': openMic,
  'PUT /open-mics/{id}': openMic,
  'PUT /open-mics/{id}/order': (id) => ({ signupIds: [id('signup')] }),
  'PUT /venues/{id}/claim': (id) => ({
    listingId: id('listing', 'unlistedVenue'),
    email: 'olive@example.com',
    note: 'It is mine',
  }),
};
