import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Button, Notice } from '@/components/common';
import { Screen } from '@/components/layout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

interface EditorScreenProps {
  header: ReactNode;
  form: {
    unsaved: boolean;
    problem: string | undefined;
    submit: () => Promise<unknown>;
    formState: { isSubmitSuccessful: boolean };
  };
  children: ReactNode;
}

/** A form that fills the screen, asks before unsaved work is left, and closes once it is saved. */
export function EditorScreen({ header, form, children }: EditorScreenProps) {
  const navigation = useNavigation();
  const isSaved = form.formState.isSubmitSuccessful;
  useLeaveGuard(form.unsaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const footer = (
    <>
      <Notice message={form.problem} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
