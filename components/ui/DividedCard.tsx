import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Card } from './Card';
import { Divider } from './Divider';

type Props = {
  /** Indents the rows and the dividers from the card's sides. */
  isInset?: boolean;
  children: ReactNode;
};

/** A card with a divider between each two of its children. */
export function DividedCard({ isInset = false, children }: Props): ReactElement {
  // `toArray` drops null and false, which would otherwise get a divider.
  const rows = Children.toArray(children);
  return (
    <Card isPadded={false} style={isInset && styles.inset}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
