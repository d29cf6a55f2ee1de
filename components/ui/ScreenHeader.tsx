import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';

import { Text } from './Text';

type Props = {
  title: string;
  leading?: ReactNode;
  /** Trailing icon buttons. */
  children?: ReactNode;
};

/** The header of a tab. */
export function ScreenHeader({ title, leading, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <Text accessibilityRole="header" variant="title" numberOfLines={1} style={styles.title}>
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
    gap: SPACING.sm,
    minHeight: SIZES.header,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.inlineGap,
  },
  title: { flex: 1 },
});
