import { setPaperHtml, type SetList } from '@roomtone/core';
import { View } from 'react-native';
import { Hairline, Row, Sheet, Text } from '@/components/common';
import { device } from '@/device/device';
import { useAction } from '@/hooks/useAction';
import { chartsOf } from '@/services/sets/setCharts';
import { ShareLink } from './ShareLink';

interface ShareSetProps {
  open: boolean;
  onClose: () => void;
  set: SetList;
  bandName: string;
}

const PREPARING = 'Making the PDF…';

export function ShareSetSheet({ set, bandName, ...sheet }: ShareSetProps) {
  const [exportSheet, makingSheet] = useAction(() =>
    device().printer.sharePdf(setPaperHtml(bandName, set), set.name),
  );
  const [exportCharts, makingCharts] = useAction(async () =>
    device().printer.sharePdf(setPaperHtml(bandName, set, await chartsOf(set)), `${set.name} with charts`),
  );

  return (
    <Sheet {...sheet} title="Share or export" caption={set.name}>
      <ShareLink set={set} />
      <Hairline />
      <View>
        <Text role="heading" variant="label" color="muted">
          Export PDF
        </Text>
        <Row
          chevron
          icon="text-outline"
          title="Floor sheet"
          caption={makingSheet ? PREPARING : 'Titles and keys in large type'}
          onPress={exportSheet}
        />
        <Row
          chevron
          icon="documents-outline"
          title="With charts"
          caption={makingCharts ? PREPARING : 'The list, then each chart in its key'}
          onPress={exportCharts}
        />
      </View>
    </Sheet>
  );
}
