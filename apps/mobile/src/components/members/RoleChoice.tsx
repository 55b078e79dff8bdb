import { ROLE_LABELS, rolesIn, type Role, type WorkspaceKind } from '@roomtone/core';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/common';

const WHAT_THEY_DO: Record<Role, string> = {
  member: 'Records, edits songs and sets, votes and pitches venues',
  admin: 'Also sets the schedule and manages the band and its members',
  staff: 'Reviews requests, builds bills, runs open mics and tickets',
  owner: 'Also manages staff, payouts, date rules and the listing',
};

interface RoleChoiceProps {
  kind: WorkspaceKind;
  value: Role | undefined;
  onChange: (role: Role) => unknown;
}

export function RoleChoice({ kind, value, onChange }: RoleChoiceProps) {
  return (
    <View role="radiogroup" aria-label="Role" className="-my-1">
      {rolesIn(kind).map((role) => (
        <ChoiceRow
          key={role}
          title={ROLE_LABELS[role]}
          caption={WHAT_THEY_DO[role]}
          chosen={role === value}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </View>
  );
}
