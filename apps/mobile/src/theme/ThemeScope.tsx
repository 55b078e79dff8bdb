import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { palettes, type Palette, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('light');
const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

/** Gives everything inside it one theme's colours, both as classes and through `useColors`. */
export function ThemeScope({
  scheme,
  className = 'flex-1',
  ...view
}: { scheme: Scheme } & Omit<ViewProps, 'style'>) {
  return (
    <SchemeContext value={scheme}>
      <View className={className} style={variables[scheme]} {...view} />
    </SchemeContext>
  );
}

export const useScheme = (): Scheme => useContext(SchemeContext);
export const useColors = (): Palette => palettes[useScheme()];
