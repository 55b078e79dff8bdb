import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

test('no class means two things on a phone, where NativeWind adds names of its own to our tokens', () => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const classes = String(css).match(/^\.\S+(?= \{)/gm);
  expect(classes).toContain('.border-hairline');
  expect(classes.filter((name, place) => classes.indexOf(name) !== place)).toEqual([]);
});
