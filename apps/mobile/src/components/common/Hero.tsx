import { View, type ViewProps } from 'react-native';
import { Gradient } from './Gradient';

/** The violet card that leads a screen. Text on it is `white` or `whiteMuted`. */
export function Hero({ className = '', children, ...view }: ViewProps) {
  return (
    <Gradient className={`rounded-hero bg-brandTo p-5 ${className}`} {...view}>
      <View className="absolute -right-8 -top-14 h-24 w-24 rounded-full bg-glass" />
      <View className="absolute -bottom-12 -left-7 h-20 w-20 rounded-full bg-glass" />
      {children}
    </Gradient>
  );
}
