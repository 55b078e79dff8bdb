import { formatKey } from '@roomtone/core';
import { Chip, ChipStrip } from '@/components/common';

interface KeyFilterProps {
  keys: string[];
  value: string | undefined;
  onChange: (key: string | undefined) => void;
}

export function KeyFilter({ keys, value, onChange }: KeyFilterProps) {
  if (!keys.length) return null;
  return (
    <ChipStrip>
      <Chip label="All keys" chosen={!value} onPress={() => onChange(undefined)} />
      {keys.map((key) => (
        <Chip
          key={key}
          label={key}
          aria-label={formatKey(key)}
          chosen={key === value}
          onPress={() => onChange(key === value ? undefined : key)}
        />
      ))}
    </ChipStrip>
  );
}
