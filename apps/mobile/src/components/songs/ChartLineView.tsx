import { layOutChartLine, type ChartMark, type ChartPiece } from '@roomtone/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common';
import { useColors } from '@/theme/ThemeScope';

const MARK_COLORS = { chord: 'primary', label: 'muted', invalid: 'bad' } as const;
/** What wraps is indented, so that a singer can tell it from a new line. */
const HANG = 14;

// Plain styles, not classes: a long chart has thousands of these views.
const styles = StyleSheet.create({
  run: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  lyrics: { maxWidth: '100%' },
  piece: { maxWidth: '100%', alignItems: 'flex-start' },
});

const sized = (fontSize: number, leading: number) => ({
  fontSize,
  lineHeight: Math.round(fontSize * leading),
});

/** Phones give a plain space no width at the end of a text, nor an empty text any height. */
const withHardSpaces = (text: string) =>
  text.replace(/ +$/, (spaces) => '\u00a0'.repeat(spaces.length)) || '\u00a0';

const Lyrics = memo(function Lyrics({ text, fontSize }: { text: string; fontSize: number }) {
  return <Text style={[styles.lyrics, sized(fontSize, 1.4)]}>{text}</Text>;
});

function Mark({ mark, fontSize }: { mark: ChartMark; fontSize: number }) {
  const { badSoft } = useColors();
  return (
    <Text
      variant="strong"
      color={MARK_COLORS[mark.kind]}
      style={[
        sized(fontSize * 0.94, 1.25),
        { marginRight: fontSize * 0.4, marginTop: fontSize * 0.35 },
        mark.kind === 'invalid' && { backgroundColor: badSoft, textDecorationLine: 'underline' },
      ]}
    >
      {mark.text}
    </Text>
  );
}

/** One line of a chart, drawn again only when its own text changes. */
export const ChartLineView = memo(function ChartLineView({
  typed,
  fontSize,
}: {
  typed: string;
  fontSize: number;
}) {
  const line = layOutChartLine(typed);
  if (line.kind === 'heading') {
    return (
      <Text
        variant="strong"
        color="muted"
        className="uppercase tracking-wider"
        style={sized(Math.max(12, fontSize * 0.68), 1.8)}
      >
        {line.text}
      </Text>
    );
  }
  if (line.kind === 'plain') {
    return line.text ? (
      <Lyrics text={line.text} fontSize={fontSize} />
    ) : (
      <View style={{ height: fontSize }} />
    );
  }

  const drawPiece = ({ mark, text }: ChartPiece, at: number) => {
    const lyrics = line.hasLyrics && <Lyrics key={at} text={withHardSpaces(text)} fontSize={fontSize} />;
    return mark ? (
      <View key={at} style={styles.piece}>
        <Mark mark={mark} fontSize={fontSize} />
        {lyrics}
      </View>
    ) : (
      lyrics
    );
  };
  return (
    <View style={[styles.run, { paddingLeft: HANG, columnGap: line.hasLyrics ? 0 : fontSize / 2 }]}>
      {line.words.map((word, at) =>
        at > 0 && word[0] && word.length === 1 ? (
          drawPiece(word[0], at)
        ) : (
          <View key={at} style={at ? styles.run : [styles.run, { marginLeft: -HANG }]}>
            {word.map(drawPiece)}
          </View>
        ),
      )}
    </View>
  );
});
