import type { ImportedSong, Song } from '@roomtone/core';
import { View } from 'react-native';
import { Button, FormField, IconButton, Notice, NumberField, SectionHeading } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { useSheet } from '@/hooks/useSheet';
import { ChartField } from './ChartField';
import { ChartPreview } from './ChartPreview';
import { ImportSheet, type ImportStart } from './ImportSheet';
import { KeyField } from './KeyField';
import { LengthField, TakeLengths } from './LengthField';
import { useSongForm } from './useSongForm';

export function SongEditor({ song, isNew = false }: { song: Song; isNew?: boolean }) {
  const form = useSongForm(song, isNew);
  const { control } = form;
  const importing = useSheet<ImportStart>();

  function startImport(text: string) {
    const { title, body } = form.getValues();
    importing.show({ text, title: title.trim(), replaces: !text && Boolean(body) });
  }

  const takeImport = (imported: ImportedSong) =>
    form.reset({ ...form.getValues(), ...imported }, { keepDefaultValues: true });

  return (
    <Screen
      header={
        <BackHeader title={isNew ? 'New song' : 'Edit song'}>
          {!isNew && (
            <IconButton icon="trash-outline" label="Delete song" color="bad" onPress={form.remove} />
          )}
        </BackHeader>
      }
      footer={
        <>
          <Notice message={form.problem} />
          <Button label="Save song" onPress={form.submit} />
        </>
      }
    >
      <FormField control={control} name="title" label="Title" autoCapitalize="words" />
      <FormField
        control={control}
        name="artist"
        label="Artist"
        placeholder="Leave empty for your own"
        autoCapitalize="words"
      />
      <View className="flex-row gap-3">
        <NumberField control={control} name="bpm" label="BPM" className="flex-1" />
        <LengthField control={control} />
      </View>
      {!isNew && <TakeLengths control={control} song={song} />}

      <SectionHeading title="Chart">
        <Button small kind="soft" icon="download-outline" label="Import" onPress={() => startImport('')} />
      </SectionHeading>
      <ChartField control={control} onConvert={startImport} />
      <KeyField control={control} />
      <ChartPreview control={control} />
      <ImportSheet sheet={importing} onImport={takeImport} />
    </Screen>
  );
}
