import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { Workspace } from '@roomtone/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FeedbackButton } from '@/components/account/FeedbackButton';
import { Avatar, Icon, Text, Touchable } from '@/components/common';

/** The header of a tab's first screen. `children` is one more icon button. */
export function WorkspaceHeader({ workspace, children }: { workspace: Workspace; children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row">
        <Touchable
          aria-label={`${workspace.name}, open menu`}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          className="min-h-11 shrink flex-row items-center gap-2 rounded-full bg-card pl-1.5 pr-3"
        >
          <Avatar id={workspace.id} name={workspace.name} size={32} />
          <Text variant="strong" numberOfLines={1} className="shrink">
            {workspace.name}
          </Text>
          <Icon name="chevron-down" size={16} color="muted" />
        </Touchable>
      </View>
      {children}
      <FeedbackButton />
    </View>
  );
}
