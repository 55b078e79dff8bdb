import { countOf, formatDay, type SalesSummary } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Card, Pill, Text } from '@/components/common';
import { textStyles } from '@/theme/fonts';
import { useColors } from '@/theme/ThemeScope';

const HEIGHT = 120;
const AXIS_WIDTH = 34;
const SECTIONS = 4;

const ticketsIn = (days: SalesSummary['days']) => days.reduce((sum, { tickets }) => sum + tickets, 0);

/** The smallest round top for the scale that gives every rule a whole number. */
function scaleFor(highest: number): number {
  const step = Math.max(1, highest / SECTIONS);
  const unit = Math.max(1, 10 ** Math.floor(Math.log10(step)) / 2);
  return Math.ceil(step / unit) * unit * SECTIONS;
}

/** How the count of tickets sold has grown. */
export function SalesChart({ days, sold }: { days: SalesSummary['days']; sold: number }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const totals = days.map((_, index) => ({ value: Math.max(0, sold - ticketsIn(days.slice(index + 1))) }));
  const marks = days.filter((_, index) => [0, days.length >> 1, days.length - 1].includes(index));

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="strong">
          Tickets sold
        </Text>
        <Pill tone="good" icon="trending-up" label={`${ticketsIn(days.slice(-7))} in 7 days`} />
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart of sales: ${countOf(ticketsIn(days), 'ticket')} in ${days.length} days, ${sold} in all`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width - AXIS_WIDTH)}
      >
        <View className="overflow-hidden" style={{ height: HEIGHT + 22 }}>
          {width > 0 && (
            <LineChart
              data={totals}
              width={width}
              height={HEIGHT}
              spacing={width / (days.length - 1)}
              initialSpacing={0}
              endSpacing={0}
              maxValue={scaleFor(sold)}
              noOfSections={SECTIONS}
              // Left alone, the chart runs unseen animations for four seconds.
              animationDuration={0}
              disableScroll
              hideDataPoints
              areaChart
              curved
              curvature={0.12}
              thickness={3}
              color={colors.primary}
              startFillColor={colors.primary}
              endFillColor={colors.primary}
              startOpacity={0.25}
              endOpacity={0}
              rulesType="solid"
              rulesColor={colors.hairline}
              xAxisColor={colors.hairline}
              yAxisThickness={0}
              yAxisLabelWidth={AXIS_WIDTH}
              yAxisTextStyle={{ ...textStyles.tiny, color: colors.muted }}
            />
          )}
        </View>
        <View className="flex-row justify-between" style={{ paddingLeft: AXIS_WIDTH }}>
          {marks.map(({ day }) => (
            <Text key={day} variant="tiny" color="muted">
              {formatDay(day, 'brief')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
