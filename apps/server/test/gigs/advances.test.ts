import { expect, test } from 'vitest';
import { useServer } from '../support/test-server';
import {
  actSeenBy,
  advancedGig,
  bookedGig,
  inDays,
  putOnBill,
  sendAdvance,
  uploadPicture,
  writeAdvance,
} from './support';

const server = useServer();

const DRAFT = { bio: 'Harbor-town folk rock.', guests: [{ name: 'Astrid Lind', plusOnes: 1 }] };
const printedFor = async (person, gig) => server.visitor.get((await person.get(`/gigs/${gig.id}`)).printUrl);

test('an unsent advance is the band’s alone, and its guest list never reaches another band', async () => {
  const { owner, venue, musician, gig, actId } = await bookedGig(server);
  const neighbour = await server.person();
  const otherBand = await server.band(neighbour, { name: 'Night Orchard' });
  const otherActId = await putOnBill(server, gig.id, otherBand);
  const both = await server.join(await server.join(await server.person(), otherBand), venue);
  const seenBy = async (person) => (await actSeenBy(person, gig.id, actId)).advance;

  await writeAdvance(musician, actId, DRAFT);
  expect(await Promise.all([owner, neighbour, both].map(seenBy))).toEqual([null, null, null]);
  expect(await printedFor(owner, gig)).not.toMatch(/Harbor-town|Astrid/);

  await musician.post(`/acts/${actId}/advance/send`);
  for (const person of [musician, owner, both])
    expect(await seenBy(person)).toMatchObject({ bio: DRAFT.bio, guestList: DRAFT.guests });
  const asNeighbour = await neighbour.get(`/gigs/${gig.id}`);
  expect(asNeighbour).toMatchObject({
    printUrl: null,
    bill: [{ advance: { bio: DRAFT.bio, guestList: null } }, {}],
  });
  expect(await printedFor(owner, gig)).toMatch(/Astrid.*Harbor-town/s);
  expect((await neighbour.send('GET', `/gigs/${gig.id}/advance`)).status).toBe(403);

  const [guest] = (await seenBy(both)).guestList;
  expect((await both.get(`/gigs/${gig.id}`)).bill.map((act) => act.canWrite)).toEqual([false, true]);
  expect((await both.send('DELETE', `/acts/${actId}/guests/${guest.id}`)).status).toBe(403);
  expect((await both.send('PUT', `/acts/${otherActId}/guests/${guest.id}`, { name: 'Me' })).status).toBe(404);
});

test('sending mails the venue, and real changes are flagged until the next sending', async () => {
  const { owner, musician, gig, actId } = await bookedGig(server);
  expect((await musician.send('POST', `/acts/${actId}/advance/send`)).body.message).toMatch(/is empty/);
  await sendAdvance(musician, actId, DRAFT);
  await server.mailer.latest(owner.user.email, /^The Late Ferries sent their advance/);

  await writeAdvance(musician, actId, {
    bio: DRAFT.bio,
    runOfShow: '5 pm Load in',
    guests: [{ name: 'June Park' }],
  });
  expect(await actSeenBy(owner, gig.id, actId)).toMatchObject({
    advanceState: 'changed',
    advance: { changedParts: ['runOfShow', 'guestList'] },
  });
  expect((await printedFor(owner, gig)).match(/Changed since sent/g)).toHaveLength(2);

  await musician.post(`/acts/${actId}/advance/send`);
  expect((await server.mailer.latest(owner.user.email, /updated their advance/)).text).toContain(
    'run of show, guest list',
  );
  expect((await actSeenBy(owner, gig.id, actId)).advanceState).toBe('sent');
});

test('an advance starts from the band’s last one, without its guests, and then goes its own way', async () => {
  const { musician, band, gig, actId } = await bookedGig(server);
  const next = await musician.post(`/bands/${band.id}/gigs`, { venueName: 'Grange Hall', date: inDays(40) });
  const nextActId = next.bill[0].id;
  const { id } = await uploadPicture(musician, band);
  await sendAdvance(musician, actId, { ...DRAFT, photoIds: [id], stagePlotId: id });

  const carried = { photos: [{ id }], stagePlot: { id }, guestList: [], sentAt: null };
  expect((await actSeenBy(musician, next.id, nextActId)).advance).toMatchObject({
    ...carried,
    bio: DRAFT.bio,
    carriedOver: true,
  });
  await writeAdvance(musician, nextActId, { bio: 'Now with horns.' });
  expect((await actSeenBy(musician, next.id, nextActId)).advance).toMatchObject({
    ...carried,
    carriedOver: false,
  });
  expect((await actSeenBy(musician, gig.id, actId)).advance.bio).toBe(DRAFT.bio);
});

test('photos and guests added at once are all kept, and only the band’s own pictures go in', async () => {
  const { owner, venue, musician, band, gig, actId } = await bookedGig(server);
  const [foreign, ...own] = await Promise.all([
    uploadPicture(owner, venue),
    uploadPicture(musician, band),
    uploadPicture(musician, band),
  ]);
  await Promise.all([
    ...own.map(({ id }) => musician.put(`/acts/${actId}/photos/${id}`)),
    ...['Ada', 'Bo'].map((name) => musician.post(`/acts/${actId}/guests`, { name })),
  ]);
  expect((await actSeenBy(musician, gig.id, actId)).advance).toMatchObject({
    photos: [{}, {}],
    guestList: [{}, {}],
  });
  expect((await musician.send('PUT', `/acts/${actId}/photos/${foreign.id}`)).status).toBe(403);
  expect((await musician.send('PATCH', `/acts/${actId}/advance`, { stagePlotId: foreign.id })).status).toBe(
    403,
  );
});

test('the venue fills in an outside act’s advance, which needs no sending', async () => {
  const { owner, musician, gig } = await bookedGig(server, { actName: 'Salt & Wire' });
  const [{ id }] = gig.bill;
  await writeAdvance(owner, id, DRAFT);
  expect(await printedFor(owner, gig)).toMatch(/Salt &amp; Wire.*Astrid/s);
  expect(await actSeenBy(musician, gig.id, id)).toMatchObject({
    advanceState: 'sent',
    advance: { guestList: null },
  });
  expect((await musician.send('PATCH', `/acts/${id}/advance`, { bio: '' })).status).toBe(403);
});

test('the venue’s printable page expires', async () => {
  const { owner, gig } = await advancedGig(server);
  const { printUrl } = await owner.get(`/gigs/${gig.id}`);
  server.clock.advance({ days: 1, minutes: 1 });
  expect((await server.visitor.send('GET', printUrl)).status).toBe(403);
});

test('a band’s own gig sends its advance as a private link, which can be revoked for good', async () => {
  const musician = await server.person();
  const band = await server.band(musician);
  const gig = await musician.post(`/bands/${band.id}/gigs`, { venueName: 'Grange Hall', date: inDays(9) });
  const send = (body) => musician.post(`/acts/${gig.bill[0].id}/advance/send`, body);
  const link = async () => (await musician.get(`/gigs/${gig.id}`)).shareUrl;
  await writeAdvance(musician, gig.bill[0].id, DRAFT);
  expect(await link()).toBeNull();

  await send({ email: ' Booker@Grange.example ' });
  const first = await link();
  expect(await server.mailer.latest('booker@grange.example')).toMatchObject({
    replyTo: musician.user.email,
    text: expect.stringContaining(first),
  });
  expect(await server.visitor.get(first)).toMatch(/Grange Hall.*Astrid Lind/s);

  await musician.delete(`/gigs/${gig.id}/link`);
  await send();
  expect(await server.visitor.send('GET', first)).toMatchObject({
    status: 410,
    body: { message: 'No longer shared' },
  });
  const second = await link();
  expect(await server.visitor.get(second)).toContain('Astrid Lind');
  await musician.delete(`/gigs/${gig.id}`);
  expect((await server.visitor.send('GET', second)).status).toBe(410);
});

test('markup in any field stays text on the printable page and in every mail', async () => {
  const markup = '"><u>it</u>';
  const [owner, musician] = await Promise.all([server.person(markup), server.person(markup)]);
  const venue = await server.venue(owner, { name: markup, city: markup });
  const band = await server.band(musician, { name: markup });
  const gig = await owner.post(`/venues/${venue.id}/gigs`, { date: inDays(5), actName: markup });
  const actId = await putOnBill(server, gig.id, band);
  const { id } = await uploadPicture(musician, band);
  const words = { runOfShow: `5 pm ${markup}\n${markup}`, bio: markup, guests: [{ name: markup }] };
  await sendAdvance(musician, actId, { ...words, photoIds: [id], stagePlotId: id });
  const page = await printedFor(owner, gig);
  await musician.post(`/gigs/${gig.id}/comments`, { text: markup });
  await owner.patch(`/gigs/${gig.id}`, { date: inDays(6) });
  await owner.delete(`/gigs/${gig.id}/bill/${actId}`);

  const mails = await Promise.all([
    ...[/sent their advance/, /^A comment/].map((subject) => server.mailer.latest(owner.user.email, subject)),
    ...[/^Gig moved/, /^Off the bill/].map((subject) => server.mailer.latest(musician.user.email, subject)),
  ]);
  for (const html of [page, ...mails.map((mail) => mail.html)]) {
    expect(html).toContain('&quot;&gt;&lt;u&gt;it&lt;/u&gt;');
    expect(html).not.toContain('<u>');
  }
});
