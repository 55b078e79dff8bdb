import type { Workspace } from '@roomtone/core';
import { View } from 'react-native';
import { Card, Hero, Icon, Sheet, Text, Touchable } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import { CreateBandForm, CreateVenueForm } from './CreateWorkspaceForms';

const KINDS = {
  band: {
    label: 'Create band',
    title: 'New band',
    icon: 'musical-notes',
    pitch: 'Record rehearsals, keep songs and sets, book shows.',
    Form: CreateBandForm,
  },
  venue: {
    label: 'Create venue',
    title: 'New venue',
    icon: 'storefront',
    pitch: 'Run your calendar, advance shows, sell tickets.',
    Form: CreateVenueForm,
  },
} as const;

interface CreateWorkspaceProps {
  kind: Workspace['kind'];
  /** Draws it as the screen's main action. */
  leading?: boolean;
  onCreated: (workspace: Workspace) => void;
}

/** A card that opens the form for a new band or venue. */
export function CreateWorkspace({ kind, leading, onCreated }: CreateWorkspaceProps) {
  const sheet = useSheet();
  const { label, title, icon, pitch, Form } = KINDS[kind];
  const Surface = leading ? Hero : Card;
  return (
    <>
      <Touchable aria-label={label} onPress={sheet.show}>
        <Surface className="flex-row items-center gap-4 p-5">
          <View
            className={`h-12 w-12 items-center justify-center rounded-button ${leading ? 'bg-white' : 'bg-tint'}`}
          >
            <Icon name={icon} color={leading ? 'brand' : 'primary'} />
          </View>
          <View className="flex-1">
            <Text variant="subheading" color={leading ? 'white' : 'ink'}>
              {label}
            </Text>
            <Text variant="caption" color={leading ? 'whiteMuted' : 'muted'}>
              {pitch}
            </Text>
          </View>
        </Surface>
      </Touchable>
      <Sheet {...sheet.props} title={title}>
        <Form onCreated={onCreated} />
      </Sheet>
    </>
  );
}
