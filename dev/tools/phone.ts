import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { Person } from '../../apps/server/test/support/client';
import { HOME_ZONE } from '../../apps/server/test/support/world';

export interface PhoneOptions extends BrowserContextOptions {
  /** Who is signed in on it already. */
  as?: Person;
  /** The band or venue that they picked last. */
  in?: { id: string };
}

/** A browser profile the size of a phone, with storage of its own, whose preview talks to one server. */
export function newPhone(
  browser: Browser,
  { previewUrl, serverUrl }: { previewUrl: string; serverUrl: string },
  { as: person, in: workspace, ...options }: PhoneOptions = {},
): Promise<BrowserContext> {
  const stored = {
    server: serverUrl,
    ...(person && { 'secret/session.1': JSON.stringify({ token: person.token, user: person.user }) }),
    ...(person &&
      workspace && {
        [`roomtone/1/${person.user.id}/account/picked-workspaces`]: JSON.stringify([workspace.id]),
      }),
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  return browser.newContext({
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    timezoneId: HOME_ZONE,
    locale: 'en-US',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...options,
  });
}
