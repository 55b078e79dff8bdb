import type { Picture } from '@roomtone/core';
import { SectionHeading } from '@/components/common';
import { Screen } from '@/components/layout';
import { PhotoField } from '@/components/media/PhotoField';
import { useChangeAdvance } from '@/hooks/useAdvance';
import { showToast } from '@/stores/toastStore';
import { writerIdOf, type EditorProps } from './editorProps';

export function StagePlotEditor({ header, ...open }: EditorProps) {
  const { stagePlot } = open.advance;
  const change = useChangeAdvance(open.act.id);
  const put = (picture: Picture | null) => change({ stagePlotId: picture?.id ?? null });

  async function replace(picture: Picture | null) {
    await put(picture);
    if (!picture)
      showToast('Stage plot removed', { action: { label: 'Undo', onPress: () => put(stagePlot) } });
  }

  return (
    <Screen header={header}>
      <SectionHeading
        large
        title={open.act.name}
        caption="Who stands where, and what they plug in. A photo of a sketch will do."
      />
      <PhotoField
        label="Stage plot"
        workspaceId={writerIdOf(open)}
        value={stagePlot}
        onChange={replace}
        uncropped
      />
    </Screen>
  );
}
