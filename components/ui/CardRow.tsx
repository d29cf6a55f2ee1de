import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, for a virtualized list whose rows cannot share a parent view. */
export function CardRow({ isFirst, isLast, children }: Props): ReactElement {
  return (
    <Card isPadded={false} style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
