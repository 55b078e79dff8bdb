import { button, expect, shoot, test } from '../support/shots';

test('splitting and trimming', async ({ open, cast: { vera, ferries } }) => {
  const { items } = await vera.get(`/bands/${ferries.id}/sessions`);
  for (const [name, session] of [
    ['split', items.at(-1)],
    ['trim', items[0]],
  ]) {
    const page = await open(`/split/${session.takes[0].id}`, { as: vera, in: ferries });
    await expect(button(page, 'Listen')).toBeVisible();
    await shoot(page, name);
  }
});
