import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

export const CARD = 'rounded-2xl border border-line bg-card';

export function Card({className = '', ...props}: ViewProps) {
  return <View {...props} className={`${CARD} gap-3 p-4 ${className}`} />;
}

/** Related rows in one card, with a line between them. */
export function RowGroup({children}: {children: ReactNode}) {
  return (
    <View className={`${CARD} overflow-hidden`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="mx-4 h-px bg-line" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
