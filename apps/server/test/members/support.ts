import { expect } from 'vitest';

/** A band or venue with one person in each standing that there is towards it. */
export async function peopled(server, kind = 'band') {
  const [manager, member, invited, removed, outsider] = await Promise.all(
    ['Vera Lind', 'Ben Okafor', 'Ines Park', 'Rex Doyle', 'Otto Sand'].map((name) => server.person(name)),
  );
  const workspace = await server[kind](manager);
  const path = `/workspaces/${workspace.id}`;
  await server[kind](outsider);
  await server.join(member, workspace);
  await server.join(removed, workspace, workspace.role);
  await manager.delete(`${path}/members/${removed.user.id}`);
  const invite = await manager.post(`${path}/invites`, { email: invited.user.email, role: workspace.role });
  return { workspace, path, invite, manager, member, invited, removed, outsider };
}

/** Makes a call as each of those people, the least entitled first, and checks who gets through. */
export async function expectOpenTo(allowed, people, method, path, body?) {
  for (const who of ['outsider', 'removed', 'invited', 'member', 'manager']) {
    const { status } = await people[who].send(method, path, body);
    const outcome = status < 300 ? 'allowed' : status;
    expect(outcome, `${method} ${path} as ${who}`).toBe(allowed.includes(who) ? 'allowed' : 403);
  }
}

export const MANAGERS = ['manager'];
export const MEMBERS = ['manager', 'member'];

/** All that a person has been sent, once no mail is left on its way. */
export async function inboxOf(server, person) {
  const unsent = () =>
    server.sql(`SELECT id FROM pgboss.job WHERE name = 'send-mail' AND state < 'completed'`);
  await expect.poll(unsent).toEqual([]);
  return server.mailer.sent.filter(({ to }) => to === person.user.email);
}

export const statusesOf = async (...calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
