import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AUDIO_NOT_SUPPORTED, AUDIO_TOO_LARGE, MAX_AUDIO_BYTES } from '../takes/upload';
import { judgeAudioFile } from './audio-file';

const judge = (name, head, size = 1000) => judgeAudioFile({ name, size, head: Buffer.from(head, 'latin1') });

const HEADS = [
  ['m4a', '\0\0\0\x1cftypM4A '],
  ['wav', 'RIFF\n\0\r\0WAVEfmt '],
  ['wav', 'RF64\xff\xff\xff\xffWAVEds64'],
  ['mp3', 'ID3\x04\0\0'],
  ['mp3', '\xff\xfb\x90\0'],
  ['aac', '\xff\xf1\x50\x80'],
  ['webm', '\x1aE\xdf\xa3\x9f'],
];

test('content decides what a file is, whatever it is called', () => {
  const endings = fc.constantFrom('', '.MP3', '.m4a', '.ogg', '.txt');
  fc.assert(
    fc.property(fc.constantFrom(...HEADS), fc.string(), endings, ([extension, head], stem, ending) => {
      expect(judge(stem + ending, head)).toEqual({ extension });
    }),
  );
});

test.each([
  'fLaC\0\0',
  'OggS\0\x02',
  'FORM\0\0\0\0AIFF',
  'caff\0\x01',
  '#EXTM3U\r\nsong.mp3',
  '\xef\xbb\xbfSet list',
])('a file that starts with %j is refused under an MP3’s name', (head) =>
  expect(judge('take.mp3', head)).toEqual({ problem: AUDIO_NOT_SUPPORTED }),
);

test('the name decides when the first bytes say nothing, or cannot be read', () => {
  expect(judge('Take.MP3', '\0\0\0\0\0\0\0\0')).toEqual({ extension: 'mp3' });
  expect(judge('Take.WAV', '')).toEqual({ extension: 'wav' });
  expect(judge('Take.flac', '')).toEqual({ problem: AUDIO_NOT_SUPPORTED });
});

test('the size may reach the limit, and not pass it or be nothing', () => {
  expect(judge('a.mp3', 'ID3\x04', MAX_AUDIO_BYTES)).toEqual({ extension: 'mp3' });
  expect(judge('a.mp3', 'ID3\x04', MAX_AUDIO_BYTES + 1)).toEqual({ problem: AUDIO_TOO_LARGE });
  expect(judge('a.mp3', '', 0)).toEqual({ problem: 'That file is empty.' });
});
