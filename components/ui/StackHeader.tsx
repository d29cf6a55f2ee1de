import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';

import { BackButton } from './BackButton';
import { Text } from './Text';

type Props = {
  title: string;
  /** Trailing icon buttons. */
  children?: ReactNode;
};

/** The header of a stacked screen. */
export function StackHeader({ title, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <Text
        accessibilityRole="header"
        variant="section"
        weight="semiBold"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.inlineGap,
  },
  title: { flex: 1 },
});
