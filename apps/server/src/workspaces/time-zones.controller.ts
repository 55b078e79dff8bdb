import { Controller, Get } from '@nestjs/common';
import { timeZoneChoiceSchema, type TimeZoneChoice } from '@roomtone/core';
import { SignedIn } from '../access/rules';
import { Returns } from '../http/openapi';

/** Intl lists these zones under names that their cities have dropped. */
const RENAMED: Record<string, string> = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

function describe(timeZone: string): TimeZoneChoice {
  const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return {
    id: RENAMED[timeZone] ?? timeZone,
    name: parts.find(({ type }) => type === 'timeZoneName')?.value ?? '',
  };
}

/** The phone's JavaScript engine can use any zone but cannot list them. */
@Controller('time-zones')
export class TimeZonesController {
  private zones?: TimeZoneChoice[];

  @Get()
  @SignedIn()
  @Returns(timeZoneChoiceSchema.array())
  list() {
    return (this.zones ??= Intl.supportedValuesOf('timeZone').map(describe));
  }
}
