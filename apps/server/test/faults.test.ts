import { randomUUID } from 'node:crypto';
import { readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { converted, makeAudio, takeForm, tone } from './support/audio';
import { Client } from './support/client';
import { deploy } from './support/deployment';
import { eventually } from './support/eventually';

const CLEAR_ERRORS = [
  'The server cannot reach its database. Try again soon.',
  'The server cannot use its media storage. Try again soon.',
];

test(
  'two processes lose nothing that they acknowledged, whatever fails around them',
  { timeout: 240_000 },
  async () => {
    const { env, smtp, start } = await deploy('faults');
    const [first, second] = await Promise.all([start(), start()]);
    const vera = await second.person();
    const { id: bandId } = await second.band(vera);
    const file = await makeAudio('a.wav', tone(2));

    const accepted = { takes: [], songs: [], invites: [] };
    const refusals = [];
    async function round(client) {
      const requests = {
        takes: ['/takes', takeForm(file, { bandId })],
        songs: [`/bands/${bandId}/songs`, { title: randomUUID() }],
        invites: [`/workspaces/${bandId}/invites`, { email: `${randomUUID()}@example.com` }],
      };
      await Promise.all(
        Object.entries(requests).map(async ([kind, [path, body]]) => {
          const answer = await client.send('POST', path, body).catch(() => undefined);
          if (answer) (answer.status < 300 ? accepted[kind] : refusals).push(answer.body);
        }),
      );
    }
    const both = () => Promise.all([round(vera), round(new Client(first.url, vera.token))]);
    /** Lets a fault strike while both processes are busy, and loads them again while it lasts. */
    async function under(fault) {
      await Promise.all([both(), sleep(15).then(fault)]);
      await both();
    }

    await under(smtp.stop);
    await under(() =>
      second.sql(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()',
      ),
    );
    await smtp.start();
    await under(() => {
      renameSync(env.MEDIA_DIR, `${env.MEDIA_DIR}-away`);
      writeFileSync(env.MEDIA_DIR, '');
    });
    rmSync(env.MEDIA_DIR);
    renameSync(`${env.MEDIA_DIR}-away`, env.MEDIA_DIR);
    expect(await first.visitor.get('/health')).toEqual({ status: 'ok' });
    await under(() => first.stop('SIGKILL'));

    const refusedMeanwhile = refusals.splice(0).map(({ message }) => message);
    expect(refusedMeanwhile).toContain(CLEAR_ERRORS[1]);
    expect(refusedMeanwhile.filter((message) => !CLEAR_ERRORS.includes(message))).toEqual([]);
    await round(vera);
    expect(refusals).toEqual([]);

    for (const records of Object.values(accepted)) expect(records.length).toBeGreaterThan(5);
    for (const { id, title } of accepted.songs)
      expect(await vera.get(`/songs/${id}`)).toMatchObject({ title });
    for (const { id } of accepted.takes) {
      expect(await converted(vera, id)).toMatchObject({ status: 'ready', durationSec: 2 });
      expect((await vera.get(`/takes/${id}/mp3`)).length).toBeGreaterThan(48_000);
    }
    for (const { email } of accepted.invites)
      await eventually(`the invite to ${email}`, () => smtp.mailTo(email), { timeoutMs: 90_000 });
  },
);

test('SIGTERM finishes the upload in hand, and then the process ends', async () => {
  const { env, start } = await deploy('faults');
  const server = await start();
  const vera = await server.person();
  const form = new Response(
    takeForm(await makeAudio('a.wav', tone(2)), { bandId: (await server.band(vera)).id }),
  );
  const headers = { authorization: `Bearer ${vera.token}`, 'content-type': form.headers.get('content-type') };
  const bytes = Buffer.from(await form.arrayBuffer());

  let stopped;
  async function* inTwoHalves() {
    yield bytes.subarray(0, 80_000);
    await eventually('the upload to begin', () => readdirSync(`${env.MEDIA_DIR}/scratch`).length);
    stopped = server.stop();
    await eventually('the port to close', () =>
      server.visitor.get('/health').then(
        () => false,
        () => true,
      ),
    );
    yield bytes.subarray(80_000);
  }
  const answer = await fetch(`${server.url}/takes`, {
    method: 'POST',
    headers,
    body: inTwoHalves(),
    duplex: 'half',
  });
  const { id } = await answer.json();
  await stopped;
  expect(await server.sql('SELECT id FROM takes')).toEqual([{ id }]);
});
