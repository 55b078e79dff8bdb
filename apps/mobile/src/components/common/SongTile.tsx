import { tileGradient } from '@/utils/tileGradient';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';

interface SongTileProps {
  /** Missing for a take that has no song yet. */
  song: { id: string; key: string | null } | null | undefined;
  size?: number;
}

/** A song's key on the gradient of its id, wherever a cover would be. */
export function SongTile({ song, size = 46 }: SongTileProps) {
  const fontSize = Math.min(size * 0.36, 22);
  return (
    <Gradient
      aria-hidden
      colors={song ? tileGradient(song.id) : undefined}
      className="items-center justify-center rounded-button"
      style={{ width: size, height: size }}
    >
      {song?.key ? (
        <Text
          variant="strong"
          color="white"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {song.key}
        </Text>
      ) : (
        <Icon name={song ? 'musical-note' : 'mic'} size={size * 0.42} color="white" />
      )}
    </Gradient>
  );
}
