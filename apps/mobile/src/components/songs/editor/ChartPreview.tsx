import { SONG_LIMITS } from '@roomtone/core';
import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, SectionHeading } from '@/components/common';
import { Chart } from '../Chart';
import type { SongForm } from './useSongForm';

export function ChartPreview({ control }: Pick<SongForm, 'control'>) {
  const body = useDeferredValue(useWatch({ control, name: 'body' }) ?? '').trim();
  if (!body) return null;
  return (
    <>
      <SectionHeading title="Preview" />
      <Card className="p-4">
        <Chart body={body.slice(0, SONG_LIMITS.body)} />
      </Card>
    </>
  );
}
