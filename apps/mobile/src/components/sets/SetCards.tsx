import { useNavigation } from '@react-navigation/native';
import { describeSetTotals, joinDetails, type SetSummary } from '@roomtone/core';
import { View } from 'react-native';
import { Button, Card, Gradient, Hero, Icon, Row, Text, Touchable } from '@/components/common';
import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { tileGradient } from '@/utils/tileGradient';

const captionOf = (set: SetSummary) =>
  joinDetails(describeSetTotals(set), set.maybeCount > 0 && `${set.maybeCount} maybe`);

export function SetCard({ set }: { set: SetSummary }) {
  const navigation = useNavigation();
  return (
    <Card className="px-3 py-0.5">
      <Row
        title={set.name}
        caption={captionOf(set)}
        leading={
          <Gradient
            colors={tileGradient(set.id)}
            className="h-12 w-12 items-center justify-center rounded-button"
          >
            <Icon name="list" color="white" />
          </Gradient>
        }
        trailing={<OfflineBadge kind="set" record={set} />}
        onPress={() => navigation.navigate('SetList', { setId: set.id })}
      />
    </Card>
  );
}

/** The set that the band changed last, which is most often the one it is about to play. */
export function LatestSetCard({ set }: { set: SetSummary }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('SetList', { setId: set.id });
  const perform = () => navigation.navigate('Perform', { setId: set.id });
  return (
    <Hero className="mb-1 gap-4">
      <Touchable onPress={open} className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="caption" color="whiteMuted">
            Latest set
          </Text>
          <Text variant="title" color="white" numberOfLines={3}>
            {set.name}
          </Text>
          <Text color="whiteMuted">{captionOf(set)}</Text>
        </View>
        <Icon name="chevron-forward" color="white" />
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {set.mainCount + set.maybeCount > 0 ? (
          <Button small kind="onBrand" icon="play" label="Perform" onPress={perform} />
        ) : (
          <Button small kind="onBrand" label="Pick its songs" onPress={open} />
        )}
        <OfflineBadge kind="set" record={set} />
      </View>
    </Hero>
  );
}
