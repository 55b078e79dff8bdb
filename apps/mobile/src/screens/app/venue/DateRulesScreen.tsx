import { useNavigation } from '@react-navigation/native';
import { bookingWindow, dateRulesInputSchema, formatDay, NIGHT_NAMES, type Venue } from '@roomtone/core';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, Chip, Notice, NumberField, SectionHeading, Stepper, Text } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVenueChanges, useVenueSettings } from '@/hooks/useVenueSettings';
import { showToast } from '@/stores/toastStore';
import { toggled } from '@/utils/toggled';

function describeWindow(typed: unknown, timeZone: string): string | undefined {
  const { data: rules } = dateRulesInputSchema.safeParse(typed);
  if (!rules) return undefined;
  const { first, last } = bookingWindow({ ...rules, timeZone }, new Date());
  return `Today, acts can ask for ${formatDay(first)} to ${formatDay(last, 'dated')}.`;
}

function DateRulesForm({ venue }: { venue: Venue }) {
  const navigation = useNavigation();
  const { saveRules } = useVenueChanges();
  const { control, ...form } = useSchemaForm(dateRulesInputSchema, venue, async (rules) => {
    await saveRules(rules);
    showToast('Date rules saved');
    navigation.goBack();
  });
  const typed = useWatch({ control });
  const { field: target } = useController({ control, name: 'targetPerWeek' });
  const { field: closed } = useController({ control, name: 'closedWeekdays' });
  useLeaveGuard(form.unsaved);

  return (
    <Screen
      header={<BackHeader title="Date rules" />}
      footer={
        <>
          <Notice message={form.problem} />
          <Button label="Save" onPress={form.submit} />
        </>
      }
    >
      <Card className="gap-3 p-4">
        <SectionHeading title="Notice" caption="How many days ahead a date can be asked for" />
        <View className="flex-row gap-3">
          <NumberField control={control} name="minLeadDays" label="At least" className="flex-1" />
          <NumberField control={control} name="maxLeadDays" label="At most" className="flex-1" />
        </View>
        <Notice tone="primary" icon="calendar-outline" message={describeWindow(typed, venue.timeZone)} />
      </Card>
      <Card className="gap-2 p-4">
        <SectionHeading title="Nights a week">
          <Stepper label="nights a week" min={1} max={7} value={target.value} onChange={target.onChange} />
        </SectionHeading>
        <Text variant="caption" color="muted">
          Going over this target warns you, and never blocks a booking
        </Text>
      </Card>
      <Card className="gap-2 p-4">
        <SectionHeading title="Closed every week" caption="Open or close a single date on the calendar" />
        <View className="flex-row flex-wrap gap-x-2 gap-y-1">
          {NIGHT_NAMES.map((name, weekday) => (
            <Chip
              key={name}
              label={name}
              icon={closed.value.includes(weekday) ? 'lock-closed' : undefined}
              chosen={closed.value.includes(weekday)}
              onPress={() => closed.onChange(toggled(closed.value, weekday).sort())}
            />
          ))}
        </View>
      </Card>
    </Screen>
  );
}

export function DateRulesScreen() {
  return <LoadedScreen query={useVenueSettings()}>{(venue) => <DateRulesForm venue={venue} />}</LoadedScreen>;
}
