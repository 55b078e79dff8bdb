import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadows } from '@/theme/tokens';

/** A raised surface. It has no padding of its own; most want `p-4`. */
export function Card({ className = '', style, ...view }: ViewProps) {
  return <View className={`rounded-card bg-card ${className}`} style={[shadows.card, style]} {...view} />;
}

export const Hairline = () => <View className="h-px bg-hairline" />;

/** A card of rows with a hairline between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a `RowCard`, for a list too long to draw whole. */
export function CardSlice({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }) {
  const ends = `${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card border-b' : ''}`;
  return (
    <View className={`border-x border-hairline bg-card px-3 ${ends}`}>
      {!first && <Hairline />}
      {children}
    </View>
  );
}
