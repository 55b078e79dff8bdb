import {
  formatTimeZone,
  localTimeZone,
  membersAwayOn,
  type Day,
  type MemberAvailability,
  type Workspace,
} from '@roomtone/core';

export const firstName = ({ displayName }: { displayName: string }) => displayName.replace(/ .*/, '');

/** "Ben, Dani away" */
export function whoIsAway(members: MemberAvailability[] | undefined, day: Day): string | undefined {
  const away = membersAwayOn(members ?? [], day);
  return away.length ? `${away.map(firstName).join(', ')} away` : undefined;
}

/** The band's zone by name, where the phone is in another. */
export const foreignZone = ({ timeZone }: Workspace) =>
  timeZone === localTimeZone() ? undefined : formatTimeZone(timeZone);
