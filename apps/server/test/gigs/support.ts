import {
  addDays,
  dayIn,
  type Act,
  type AdvanceChanges,
  type Gig,
  type Picture,
  type Workspace,
} from '@roomtone/core';
import sharp from 'sharp';
import type { Person } from '../support/client';
import { HOME_ZONE, type World } from '../support/world';

export const inDays = (days: number) => addDays(dayIn(new Date(), HOME_ZONE), days);

export const plainPicture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#6739B7' } });

export function pictureForm(owner: Workspace, bytes: Buffer): FormData {
  const form = new FormData();
  form.set('workspaceId', owner.id);
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadPicture(person: Person, owner: Workspace, bytes?: Buffer): Promise<Picture> {
  return person.post('/media', pictureForm(owner, bytes ?? (await plainPicture().jpeg().toBuffer())));
}

/** Puts a band at the foot of a bill, without the request round trip, and gives its act's id. */
export async function putOnBill(
  world: World,
  gigId: string,
  band: Workspace,
  setMinutes = 45,
): Promise<string> {
  const id = crypto.randomUUID();
  await world.sql(
    `INSERT INTO gig_acts (id, gig_id, gig_date, band_id, name, set_minutes, position)
     SELECT $1, id, date, $3, $4, $5, (SELECT count(*) + 1 FROM gig_acts WHERE gig_id = $2) FROM gigs WHERE id = $2`,
    [id, gigId, band.id, band.name, setMinutes],
  );
  return id;
}

export async function actSeenBy(person: Person, gigId: string, actId: string): Promise<Act | undefined> {
  return (await person.get<Gig>(`/gigs/${gigId}`)).bill.find((act) => act.id === actId);
}

export type AdvanceDraft = AdvanceChanges & { guests?: { name: string; plusOnes?: number }[] };

export async function writeAdvance(writer: Person, actId: string, { guests = [], ...changes }: AdvanceDraft) {
  await writer.patch(`/acts/${actId}/advance`, changes);
  for (const guest of guests) await writer.post(`/acts/${actId}/guests`, guest);
}

export async function sendAdvance(
  writer: Person,
  actId: string,
  draft: AdvanceDraft = { bio: 'Harbor-town folk rock.' },
) {
  await writeAdvance(writer, actId, draft);
  await writer.post(`/acts/${actId}/advance/send`);
}

/** A new venue and a new band, with a confirmed gig a month away unless `fields` say otherwise. */
export async function bookedGig(world: World, fields = {}) {
  const [owner, musician] = await Promise.all([world.person('Olive Marsh'), world.person('Vera Lind')]);
  const [venue, band] = await Promise.all([world.venue(owner), world.band(musician)]);
  const gig = await owner.post<Gig>(`/venues/${venue.id}/gigs`, {
    date: inDays(30),
    doorsAt: '19:30',
    ...fields,
  });
  return { owner, venue, musician, band, gig, actId: await putOnBill(world, gig.id, band) };
}

/** As `bookedGig`, with the band's advance sent. */
export async function advancedGig(world: World, draft?: AdvanceDraft, fields = {}) {
  const booked = await bookedGig(world, fields);
  await sendAdvance(booked.musician, booked.actId, draft);
  return booked;
}
