import { momentAt, weekdayOf, type OpenMic } from '@roomtone/core';
import { signUp } from '../../apps/server/test/open-mics/support';
import type { Cast } from './cast';

const SUNDAY = 0;
const MONDAY = 1;

export async function seedOpenMics({ world, dani, lantern, ferries, day }: Cast): Promise<void> {
  function plan(weekday: number, weeksAway: number, [closes, starts]: [string, string], fields: object) {
    const date = day(((weekday - weekdayOf(day(1)) + 7) % 7) + 1 + 7 * weeksAway);
    const times = {
      startsAt: momentAt(date, starts, lantern.timeZone),
      lockAt: momentAt(date, closes, lantern.timeZone),
    };
    return dani.post<OpenMic>(`/venues/${lantern.id}/open-mics`, { ...times, ...fields });
  }
  const planMic = (weeksAway: number) =>
    plan(MONDAY, weeksAway, ['18:00', '19:00'], {
      title: 'Monday Songwriters',
      slotCount: 12,
      slotMinutes: 10,
    });
  const walkIn = (night: OpenMic, performerName: string) =>
    dani.post(`/open-mics/${night.id}/signups`, { performerName });

  const earlier = await planMic(-2);
  for (const name of ['Priya Nair', 'Tom Askew', 'The Two Junes']) await walkIn(earlier, name);

  const mic = await planMic(0);
  await signUp(world, mic, 'Priya Nair', { songs: ['Kitchen Radio', 'Second Winter'] });
  await signUp(world, mic, 'Tom Askew', { songs: 'Shenandoah' });
  await signUp(world, mic, 'The Two Junes', { songs: ['Porch Light', 'Wildwood Flower'] });

  const jam = await plan(SUNDAY, 0, ['15:30', '16:00'], {
    title: 'Sunday Blues Jam',
    kind: 'jam',
    slotCount: 8,
    slotMinutes: 15,
    houseBandId: ferries.id,
  });
  const backed = { withHouseBand: 'on' };
  await signUp(world, jam, 'Marcus Bell', {
    instrument: 'Harp',
    songs: ['St. James Infirmary', 'See See Rider'],
    ...backed,
  });
  await signUp(world, jam, 'Ines Duarte', { instrument: 'Vocals', songs: 'Careless Love', ...backed });
  await signUp(world, jam, 'Walt Hale', { instrument: 'Dobro', songs: 'John Henry' });
  await signUp(world, jam, 'Yuki Mori', {
    instrument: 'Sax',
    songs: ['St. Louis Blues', 'Slow blues in F'],
    ...backed,
  });
  await signUp(world, jam, 'Abe Cole', { instrument: 'Piano', songs: 'Maple Leaf Rag' });
}
