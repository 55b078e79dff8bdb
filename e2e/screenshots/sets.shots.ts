import { bandWithSet } from '../../apps/server/test/sets/band-with-set';
import { setCalled } from '../../dev/demo/sets';
import { carry, exported, heading } from '../support/sets';
import { button, cutSignal, expect, field, sheet, shoot, test, text } from '../support/shots';

const LONG =
  'The ballad of the last ferry out of Providence and all of the people who missed it one wet night in the middle of August';

async function savePdfs(page, name) {
  for (const [kind, label] of Object.entries({ floor: /^Floor sheet/, charts: /^With charts/ })) {
    const paper = await exported(page, label);
    await paper.pdf({ path: `screenshots/${name}-${kind}.pdf` });
    await paper.close();
  }
}

test('a set list', async ({ open, cast }) => {
  const page = await open('/sets', { as: cast.vera, in: cast.ferries });
  await button(page, /Friday headline/).click();
  await shoot(page, 'set');
  await button(page, /^4 The Water Is Wide/).click();
  await shoot(page, 'set-song');
  await button(page, 'Perform from here').click();
  await shoot(page, 'perform');
  await button(page, 'Back').click();
  await button(page, 'Share or export').click();
  await shoot(page, 'set-share');
  await savePdfs(page, 'set');
  await button(sheet(page), 'Close').click();
  await button(page, 'Back').click();
  await shoot(page, 'sets');
});

test('a shared set list', async ({ open, cast }) => {
  const { shareUrl } = await setCalled(cast.vera, cast.ferries, 'Friday headline');
  const page = await open(shareUrl);
  await shoot(page, 'shared-set');
  await page.getByRole('link', { name: 'The Water Is Wide' }).click();
  await shoot(page, 'shared-set-chart');
  await page.goto(`${shareUrl}-old`);
  await shoot(page, 'shared-set-off');
});

test('a first set list', async ({ open, world }) => {
  const kit = await world.person('Kit Moreau');
  const page = await open('/sets', { as: kit, in: await world.band(kit, { name: 'Salt & Wire' }) });
  await expect(text(page, 'No set lists yet')).toBeVisible();
  await shoot(page, 'sets-empty');
  await button(page, 'Build your first set').click();
  await field(page, 'Name').fill('First gig');
  await shoot(page, 'set-new');
  await button(page, 'Create').click();
  await shoot(page, 'set-empty');
});

test('a long set list in many scripts', async ({ open, world }) => {
  const { vera, band, set } = await bandWithSet(world);
  const verse =
    '[Verse]\n[G]Every single extra[Cmaj7]ordinary evening we would [D/F#]wait beside the water for the [Em]last boat home [C] [D]\n[G]And it never [D]came\n\n';
  const more = [
    { title: LONG, body: `[Intro]\n[G] [C] [D] [x2]\n\n${verse.repeat(9)}`, durationSec: 420 },
    {
      title: 'さくら さくら',
      body: '[Am]さくら [Dm]さくら [E7]野山も[Am]里も\n[Am]Ой, то не [Dm]ве[E7]чер\n[Am]הבה [Dm]נגילה [E7]ונשמחה',
    },
    ...Array.from({ length: 11 }, (_, at) => ({
      title: `Reel number ${at + 1}`,
      keyOverride: 'F#m',
      durationSec: 200,
    })),
  ];
  const songs = await Promise.all(more.map((song) => vera.post(`/bands/${band.id}/songs`, song)));
  const items = [...songs.map(({ id }) => ({ songId: id, transposeSteps: 3 })), ...set.items];
  await vera.put(`/bands/${band.id}/sets/${set.id}`, { name: LONG, items });

  const page = await open(`/sets/set/${set.id}`, { as: vera, in: band });
  await expect(text(page, 'Offline')).toBeVisible();
  await shoot(page, 'set-long');
  await button(page, 'Perform').click();
  await shoot(page, 'perform-long');
  await button(page, 'Text size and speed').click();
  await shoot(page, 'perform-reading');
  await page.goto(`/sets/set/${set.id}`);
  await button(page, 'Share or export').click();
  await savePdfs(page, 'set-long');
});

test('a set list edited without signal', async ({ open, world }) => {
  const { vera, ben, band, set } = await bandWithSet(world);
  const page = await open(`/sets/set/${set.id}`, { as: vera, in: band });
  await expect(text(page, 'Offline')).toBeVisible();
  const restoreSignal = await cutSignal(page);
  const drop = await carry(page, 'Harbor Lights', button(page, 'Reorder Paper Maps'));
  await page.screenshot({ path: 'screenshots/set-dragging.light-390.png' });
  await drop();
  await shoot(page, 'set-unsent');

  await ben.put(`/bands/${band.id}/sets/${set.id}`, { ...set, items: set.items.toReversed() });
  await restoreSignal();
  await button(page, 'Review').waitFor();
  await shoot(page, 'set-conflict');
  await button(page, 'Review').click();
  await shoot(page, 'set-overwritten');
  await button(sheet(page), 'Close').click();

  await ben.delete(`/sets/${set.id}`);
  await (
    await carry(page, 'Slow Tide', heading(page, 'Maybe'))
  )();
  await expect(text(page, 'Not saved')).toBeVisible();
  await button(page, 'Review').click();
  await shoot(page, 'set-refused');
});
