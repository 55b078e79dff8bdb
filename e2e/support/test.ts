import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { Email } from '../../apps/server/src/mail/mailer';
import { eventually } from '../../apps/server/test/support/eventually';
import { World } from '../../apps/server/test/support/world';
import { newPhone, type PhoneOptions } from '../../dev/tools/phone';

interface Fixtures {
  world: World;
  /** Opens a path of the app, or a public page's address, on a phone of its own. Console errors fail the test. */
  open: (path: string, options?: PhoneOptions) => Promise<Page>;
  /** Waits for the newest e-mail to an address whose subject matches. */
  mailTo: (address: string, subject?: RegExp) => Promise<Email & { link: string }>;
}

const stack = () => JSON.parse(process.env.ROOMTONE_STACK);

/** The browser's own note of a refused or cut request, which tests cause on purpose. */
const NETWORK_NOTE = /^Failed to load resource/;

export const test = base.extend<Fixtures>({
  world: ({}, provide) => provide(new World(stack().serverUrl, stack().databaseUrl)),

  open: async ({ browser }, provide, testInfo) => {
    const phones = [];
    const complaints = [];
    await provide(async (path, options) => {
      const phone = await newPhone(browser, stack(), options);
      phones.push(phone);
      phone.on('weberror', (failure) => complaints.push(failure.error().stack));
      phone.on('console', (note) => {
        if (['error', 'warning'].includes(note.type()) && !NETWORK_NOTE.test(note.text()))
          complaints.push(note.text());
      });
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    });
    for (const [index, phone] of phones.entries()) {
      if (testInfo.errors.length)
        await phone.pages()[0]?.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      await phone.close();
    }
    expect(complaints).toEqual([]);
  },

  mailTo: ({ world }, provide) =>
    provide(async (address, subject = /./) => {
      const inbox = () => world.visitor.get<Email[]>(`/dev/inbox.json?to=${encodeURIComponent(address)}`);
      const email = await eventually(`an e-mail to ${address}`, async () =>
        (await inbox()).find((each) => subject.test(each.subject)),
      );
      return { ...email, link: /http\S+/.exec(email.text)?.[0] };
    }),
});

export { expect };

type Scope = Page | Locator;

// Screens stay mounted behind the one in front, so these look only at what shows.
export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const tab = (scope: Scope, name: string) =>
  scope.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });
export const sheet = (page: Page) => page.getByRole('dialog').last();

/** Puts the server out of one phone's reach, across reloads too. Returns what brings it back. */
export async function cutSignal(page: Page) {
  const everything = `${stack().serverUrl}/**`;
  await page.context().route(everything, (route) => route.abort('internetdisconnected'));
  return () => page.context().unroute(everything);
}
