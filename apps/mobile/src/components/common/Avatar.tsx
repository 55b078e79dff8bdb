import { initialsOf } from '@roomtone/core';
import { tileGradient } from '@/utils/tileGradient';
import { Gradient } from './Gradient';
import { Text } from './Text';

/** A person, band or venue: initials on the gradient of its id. */
export function Avatar({ id, name, size = 40 }: { id: string; name: string; size?: number }) {
  return (
    <Gradient
      aria-hidden
      colors={tileGradient(id)}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </Gradient>
  );
}
