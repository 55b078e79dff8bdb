import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { addTake, converted, makeAudio, probeAudio, takeForm, tone } from './support/audio';
import { Client, Person } from './support/client';
import { deploy } from './support/deployment';
import { eventually } from './support/eventually';

test('the production build signs in over SMTP and turns an upload into an MP3', async () => {
  const { smtp, start } = await deploy('production');
  const server = await start();
  await server.visitor.post('/auth/link', { email: 'kit@example.com' });
  const [, token] = /token=(\S+)/.exec(smtp.mailTo('kit@example.com').text);
  const kit = new Person(server.url, await server.visitor.post('/auth/verify', { token }));

  const band = await server.band(kit);
  const song = await kit.post(`/bands/${band.id}/songs`, { title: 'Harbor Lights', body: '[G]Hello' });
  const take = await addTake(kit, await makeAudio('a.m4a', tone(3)), { bandId: band.id, songId: song.id });
  expect(await probeAudio(await kit.get(`/takes/${take.id}/mp3`))).toMatchObject({
    bitrate: 192_000,
    seconds: expect.closeTo(3.05, 1),
    tags: { title: 'Harbor Lights (Take 1)' },
  });
  expect((await server.visitor.send('GET', '/dev')).status).toBe(404);
});

test('a missing or weak setting, or a missing ffmpeg, stops the start by name', async () => {
  const { file, env } = await deploy('production');
  const complaint = (changes) =>
    spawnSync(process.execPath, [file], {
      encoding: 'utf8',
      env: { ...env, PORT: '0', PUBLIC_URL: 'http://127.0.0.1', ...changes },
    });
  expect(complaint({ APP_SECRET: 'secret', SMTP_URL: '' })).toMatchObject({
    status: 1,
    stderr: 'APP_SECRET is weak: use 32 or more random characters\nSMTP_URL is missing\n',
  });
  expect(complaint({ PATH: env.MEDIA_DIR }).stderr).toBe('ffmpeg is needed on PATH, with its ffprobe\n');
});

test(
  'a five-minute take whose server is killed mid-conversion is ready within 60 s of the restart',
  { timeout: 150_000 },
  async () => {
    const { start } = await deploy('production');
    const first = await start();
    const vera = await first.person();
    const file = await makeAudio('a.wav', '-f lavfi -i anoisesrc=d=300:c=pink:r=8000');
    const { id } = await vera.post('/takes', takeForm(file, { bandId: (await first.band(vera)).id }));
    await eventually(
      'the conversion to begin',
      async () => (await first.sql('SELECT FROM recordings WHERE attempts > 0')).length,
    );
    expect((await vera.send('GET', `/takes/${id}/mp3`)).status).toBe(409);
    await first.stop('SIGKILL');
    expect(await first.sql('SELECT status FROM recordings')).toEqual([{ status: 'processing' }]);

    const returned = new Client((await start()).url, vera.token);
    await expect
      .poll(async () => (await returned.get(`/takes/${id}`)).status, { timeout: 60_000, interval: 500 })
      .toBe('ready');
    expect((await converted(returned, id)).durationSec).toBe(300);
    expect((await probeAudio(await returned.get(`/takes/${id}/mp3`))).seconds).toBeCloseTo(300, 0);
  },
);
