import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Client } from './support/client';
import { useServer } from './support/test-server';

const server = useServer();
const EXPIRED = { status: 410, body: { message: 'Link expired, send another' } };
const verify = (proof) => server.visitor.send('POST', '/auth/verify', proof);

async function requestLink(email = `${randomUUID()}@example.com`) {
  await server.visitor.post('/auth/link', { email });
  const { text, to } = server.mailer.sent.at(-1);
  const link = /http\S+/.exec(text)[0];
  return {
    email: to,
    link,
    token: new URL(link).searchParams.get('token'),
    code: /: (\w{8})$/m.exec(text)[1],
  };
}

test('a link signs in once, however often its page was opened', async () => {
  const { email, link, token } = await requestLink();
  await server.visitor.get(link);
  expect(await server.visitor.get(link)).toContain(`roomtone://sign-in?token=${token}`);

  const answers = await Promise.all([verify({ token }), verify({ token })]);
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 410]);
  const session = answers.find((answer) => answer.status === 200).body;
  expect(await new Client(server.url, session.token).get('/me')).toMatchObject({ email, displayName: '' });
  expect(await server.visitor.get(link)).toContain('Link expired, send another');
});

test('a link and its code last 15 minutes', async () => {
  const [early, late] = [await requestLink(), await requestLink()];
  server.clock.advance({ minutes: 14 });
  expect((await verify({ token: early.token })).status).toBe(200);
  server.clock.advance({ minutes: 1 });
  expect(await verify({ token: late.token })).toMatchObject(EXPIRED);
  expect(await verify({ email: late.email, code: late.code })).toMatchObject(EXPIRED);
});

test('addresses and codes ignore case and stray spaces, and a code spends its link', async () => {
  const first = await verify({ token: (await requestLink('ada@example.com')).token });
  const { code, token } = await requestLink('  Ada@Example.COM\n');
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  const second = await verify({ email: 'ADA@example.com ', code: typed });
  expect(second.body.user.id).toBe(first.body.user.id);
  expect(await verify({ token })).toMatchObject(EXPIRED);
});

test('a code has five tries', async () => {
  const { email, code } = await requestLink();
  expect((await verify({ email, code: '00000000' })).body.message).toBe(
    'That code is not right. 4 tries left.',
  );
  await Promise.all([1, 2, 3, 4].map(() => verify({ email, code: '00000000' })));
  expect(await verify({ email, code })).toMatchObject(EXPIRED);
});

test('the database holds no link, code or bearer token', async () => {
  const waiting = await requestLink();
  const session = (await verify({ token: (await requestLink()).token })).body;
  const tables = ['sign_in_links', 'sessions', 'pgboss.job'].map((table) =>
    server.sql(`SELECT * FROM ${table}`),
  );
  const stored = JSON.stringify(await Promise.all(tables));
  expect(stored).toContain(waiting.email);
  for (const secret of [waiting.token, waiting.code, session.token]) expect(stored).not.toContain(secret);
});

test('an address gets five links in 15 minutes', async () => {
  const { email } = await requestLink();
  for (let sent = 1; sent < 5; sent++) await requestLink(email);
  const refused = await server.visitor.send('POST', '/auth/link', { email });
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
  server.clock.advance({ minutes: 15 });
  expect((await server.visitor.send('POST', '/auth/link', { email })).status).toBe(204);
});

test('a bad address and a mail outage each name their cause', async () => {
  expect(await server.visitor.send('POST', '/auth/link', { email: 'vera' })).toMatchObject({
    status: 400,
    body: { fields: { email: 'That does not look like an e-mail address' } },
  });
  server.mailer.down = true;
  const answer = await server.visitor.send('POST', '/auth/link', { email: 'out@example.com' });
  expect(answer).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('could not be sent') },
  });
});

test('signing out revokes one token, and everywhere revokes the rest', async () => {
  const signIn = () => server.person('Bo', 'bo@example.com');
  const [phone, tablet, spare] = [await signIn(), await signIn(), await signIn()];
  await phone.post('/auth/sign-out');
  expect((await phone.send('GET', '/me')).status).toBe(401);
  await tablet.post('/auth/sign-out-everywhere');
  expect((await spare.send('GET', '/me')).status).toBe(401);
});

test('health and the API description are public', async () => {
  expect(await server.visitor.get('/health')).toEqual({ status: 'ok' });
  const { paths } = await server.visitor.get('/openapi.json');
  expect(JSON.stringify(paths['/bands'].post.requestBody)).toContain('timeZone');
});
