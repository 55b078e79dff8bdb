import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts } from '@/theme/fonts';
import { useColors, useScheme } from '@/theme/ThemeScope';
import { FieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A bare text input in the app's type and colours. */
export function Input({ style, multiline, ...input }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={1.6}
      className={`min-w-0 flex-1 px-0 py-2.5 web:outline-none ${multiline ? 'min-h-24' : 'min-h-11'}`}
      style={[{ fontFamily: fonts.regular, fontSize: 14, color: colors.ink }, style]}
      {...input}
    />
  );
}

export interface TextFieldProps extends Omit<InputProps, 'className'>, FieldFrameProps {
  icon?: IconName;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  className,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <FieldBox invalid={Boolean(error)} focused={focused}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Input
          aria-label={label}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
      </FieldBox>
    </FieldFrame>
  );
}

/** What makes a field an e-mail field. */
export const emailInput = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
