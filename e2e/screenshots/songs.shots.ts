import { button, expect, field, sheet, shoot, tab, test, text } from '../support/shots';

test('the song list and viewer', async ({ open, cast }) => {
  const page = await open('/songs', { as: cast.vera, in: cast.ferries });
  await expect(button(page, /^Harbor Lights/)).toBeVisible();
  await shoot(page, 'songs');
  await button(page, /^Harbor Lights/).click();
  await shoot(page, 'song');
  await button(page, 'Transpose up').dblclick();
  await button(page, 'Text size').click();
  await shoot(page, 'song-settings');
  await button(page, 'Close').click();
  await tab(page, 'Recordings').click();
  await shoot(page, 'song-recordings');
  await tab(page, 'History').click();
  await shoot(page, 'song-history');
  await tab(page, 'Chart').click();
  await button(page, 'Start auto-scroll').click();
  await shoot(page, 'song-scrolling');
});

test('the song editor', async ({ open, cast }) => {
  const page = await open('/songs', { as: cast.vera, in: cast.ferries });
  await button(page, /^Harbor Lights/).click();
  await button(page, 'Edit song').click();
  await shoot(page, 'song-editor');
  await field(page, 'Lyrics and chords').fill('[Verse 1]\nWe [G]missed the boat by a [H7]minute or [D]two');
  await expect(text(page, 'H7')).toBeAttached();
  await text(page, 'two').scrollIntoViewIfNeeded();
  await shoot(page, 'song-editor-preview');
  await button(page, /^Key, /).click();
  await shoot(page, 'song-key');
});

test('a band’s first song', async ({ open, world }) => {
  const kit = await world.person('Kit Moreau');
  const page = await open('/songs', { as: kit, in: await world.band(kit, { name: 'Paper Tigers' }) });
  await expect(text(page, 'Add your first song')).toBeVisible();
  await shoot(page, 'songs-empty');
  await button(page, 'Add song').click();
  await field(page, 'Title').fill('The Long Way Round the Headland '.repeat(4).slice(0, 120));
  await button(page, 'Save song').click();
  await expect(text(page, 'No chart yet')).toBeVisible();
  await shoot(page, 'song-empty');

  await button(page, 'Write the chart').click();
  await button(page, 'Import').click();
  await shoot(page, 'song-import');
  await button(sheet(page), 'Close').click();
  await field(page, 'Lyrics and chords').fill(
    'Title: Shenandoah\nTempo: 66' +
      '\n\nVerse\n   D             G       D\nOh Shenandoah, I long to hear you\n G                D\nAway, you rolling river'.repeat(
        5,
      ),
  );
  await shoot(page, 'song-import-preview');
});
