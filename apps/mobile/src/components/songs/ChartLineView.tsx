import type { ChartLine, ChartMark } from '@roomtone/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common';

const MARK_COLORS = { chord: 'primary', label: 'muted', invalid: 'bad' } as const;

// Plain styles, not classes: a long chart has thousands of these views.
const styles = StyleSheet.create({
  run: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  piece: { maxWidth: '100%', alignItems: 'flex-start' },
});

const sized = (fontSize: number, leading: number) => ({
  fontSize,
  lineHeight: Math.round(fontSize * leading),
});

/** Phones give a plain space no width at the end of a text, nor an empty text any height. */
const withHardSpaces = (text: string) => text.replaceAll(' ', '\u00a0') || '\u00a0';

function Mark({ mark, fontSize }: { mark: ChartMark; fontSize: number }) {
  return (
    <Text
      variant="strong"
      color={MARK_COLORS[mark.kind]}
      className={mark.kind === 'invalid' ? 'rounded bg-badSoft px-1 underline' : undefined}
      style={[sized(fontSize * 0.94, 1.25), { marginRight: fontSize * 0.4, marginTop: fontSize * 0.3 }]}
    >
      {mark.text}
    </Text>
  );
}

export function ChartLineView({ line, fontSize }: { line: ChartLine; fontSize: number }) {
  const lyrics = sized(fontSize, 1.4);

  if (line.kind === 'heading') {
    return (
      <Text
        variant="strong"
        color="muted"
        className="uppercase tracking-wider"
        style={sized(Math.max(12, fontSize * 0.68), 1.6)}
      >
        {line.text}
      </Text>
    );
  }
  if (line.kind === 'plain') {
    return line.text ? <Text style={lyrics}>{line.text}</Text> : <View style={{ height: fontSize }} />;
  }
  return (
    <View style={styles.run}>
      {line.words.map((word, wordAt) => (
        <View key={wordAt} style={styles.run}>
          {word.map(({ mark, text }, pieceAt) => (
            <View key={pieceAt} style={styles.piece}>
              {mark && <Mark mark={mark} fontSize={fontSize} />}
              {line.hasLyrics && <Text style={lyrics}>{withHardSpaces(text)}</Text>}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
