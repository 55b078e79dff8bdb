import { launchApp, openLink } from './support/launchApp';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { formatClock } from '@roomtone/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { screens } from '@/navigation/routes';
import { queryClient } from '@/services/queryClient';
import { player } from './mocks/audioPlayer';

/** Reanimated says these of how the sheet and drag libraries call it, and of Jest's scroll view, which has no native tag. */
const LIBRARY_NOTE = /Dependencies should only be used on the web|not initialized in useScrollOffset/;

let demoServer, demo;

beforeAll(async () => {
  const root = join(__dirname, '../../..');
  demoServer = fork('dev/tools/serve-demo.ts', { cwd: root, execArgv: ['--import', 'tsx'] });
  [demo] = await once(demoServer, 'message');
});

afterAll(async () => {
  demoServer.disconnect();
  await once(demoServer, 'exit');
});

/** A screen's links, with the demo's ids: one for each choice that its path offers. */
function linksTo({ tab, cover, path }) {
  if (tab) return [tab.toLowerCase()];
  const [pattern = '', choices = ''] = /:\w+\((.*)\)/.exec(path) ?? [];
  const filled = choices
    .split('|')
    .map((choice) => path.replace(pattern, choice).replace(/:(\w+)\??/g, (_, name) => demo.params[name]));
  return filled.map((each) => (cover ? each : `gigs/${each}`));
}

async function expectSettled(where) {
  await waitFor(() =>
    expect([where, queryClient.isFetching(), screen.queryAllByLabelText('Loading').length]).toEqual([
      where,
      0,
      0,
    ]),
  );
  expect([where, screen.queryAllByText(/hit a wrong note|didn’t load|reach server/).length]).toEqual([
    where,
    0,
  ]);
  const complaints = [...console.error.mock.calls, ...console.warn.mock.calls];
  expect([where, ...complaints.filter(([first]) => !LIBRARY_NOTE.test(first))]).toEqual([where]);
}

beforeEach(async () => {
  for (const level of ['error', 'warn'])
    jest
      .spyOn(console, level)
      .mockReset()
      .mockImplementation(() => {});
  await launchApp({ ...demo, workspace: { id: demo.params.workspaceId } });
  await screen.findAllByText('Play all');
});

test('every screen mounts with the demo’s data, in each of its segments', async () => {
  await fireEvent.press(screen.getAllByText('Play all')[0]);
  // Covering screens come last, as the tabs lie behind them.
  const entries = Object.values(screens).sort((a, b) => Number(Boolean(a.cover)) - Number(Boolean(b.cover)));
  for (const link of entries.flatMap(linksTo)) {
    const before = screen
      .queryAllByText(/./)
      .map((text) => text.props.children)
      .join();
    await openLink(link);
    await expectSettled(link);
    expect([
      link,
      screen
        .queryAllByText(/./)
        .map((text) => text.props.children)
        .join(),
    ]).not.toEqual([link, before]);
    for (const segment of screen.queryAllByRole('tab', {
      selected: false,
      name: /^(?!Songs|Sets|Rehearse|Gigs|Venue)/,
    })) {
      await fireEvent.press(segment);
      await expectSettled(`${link}, ${segment.props.accessibilityLabel}`);
    }
  }
}, 600_000);

test('the split editor seeks exactly before it plays an edge', async () => {
  await openLink(`split/${demo.params.takeId}`);
  await fireEvent.press(await screen.findByLabelText('Hear the start'));
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  const [startSec, ...tolerances] = player.seekTo.mock.lastCall;
  expect(startSec).toBeGreaterThan(0);
  expect(screen.getByText(formatClock(startSec))).toBeOnTheScreen();
  expect(tolerances).toEqual([0, 0]);
});
