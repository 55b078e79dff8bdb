import { bandWithSession, openPlayer, scrubTo, SESSION } from '../support/listening';
import { button, cutSignal, expect, field, sheet, shoot, tab, test, text } from '../support/shots';

test('listening to the demo', async ({ open, cast }) => {
  const page = await open('/', { as: cast.vera, in: cast.ferries });
  async function shootSheet(opener, name) {
    await button(page, opener).first().click();
    await shoot(page, name);
    await button(sheet(page), 'Close').click();
  }

  await button(page, 'Play all').first().click();
  await button(page, 'Pause').click();
  await scrubTo(page, 0.33);
  await shoot(page, 'rehearse');
  await shootSheet(/^More for \w+, /, 'session-menu');

  await openPlayer(page);
  await button(page, 'Loop from here').click();
  await scrubTo(page, 0.6);
  await button(page, 'End the loop here').click();
  await scrubTo(page, 0.42);
  await button(page, /^Speed/).click();
  for (let step = 0; step < 3; step++) await button(page, 'Decrease speed').click();
  await shoot(page, 'player-speed');
  await button(sheet(page), 'Close').click();
  await shoot(page, 'player');
  await shootSheet(/^Loop \d/, 'player-loop');
  await shootSheet(/^Edit the note/, 'player-note');
  await shootSheet(/^Queue/, 'player-queue');
  await shootSheet('More for this take', 'take-menu');

  await button(page, 'Back').click();
  await tab(page, 'Songs').click();
  await button(page, /^Harbor Lights/).click();
  await tab(page, 'Recordings').click();
  await shoot(page, 'song-takes');
});

test('a band with no recordings', async ({ open, world }) => {
  const vera = await world.person();
  const page = await open('/', { as: vera, in: await world.band(vera) });
  await expect(text(page, 'No recordings yet')).toBeVisible();
  await shoot(page, 'rehearse-empty');
});

test('takes that need attention, and a kept session with no signal', async ({ open, world }) => {
  const longTitle =
    'The Ballad of the Night Ferry That Left Without Us, and of Everything We Said About It While Waiting on the Pier (Reprise)'.slice(
      0,
      120,
    );
  const { vera, band, takes } = await bandWithSession(world, { [longTitle]: 30, 'Slow Tide': 2, Jam: 600 });
  await vera.patch(`/takes/${takes[2].id}`, { songId: null, name: 'Second half' });
  await world.sql(
    `UPDATE recordings SET status = 'failed', failure = 'The server ran out of space.', duration_sec = NULL, mp3 = NULL WHERE id = $1`,
    [takes[1].recordingId],
  );
  const page = await open('/', { as: vera, in: band });
  await button(page, `More for ${SESSION.title}`).click();
  await button(page, /^Keep offline/).click();
  await expect(text(page, /^Kept offline/)).toBeVisible();

  await shoot(page, 'rehearse-attention');
  await button(page, /^More for Second half/).click();
  await button(page, 'Rename').click();
  await expect(field(page, 'Name')).toBeVisible();
  await shoot(page, 'take-rename');

  await cutSignal(page);
  await page.reload();
  await button(page, 'Play all').click();
  await button(page, 'Pause').click();
  await shoot(page, 'rehearse-offline');
  await openPlayer(page);
  await shoot(page, 'player-long-title');
});
