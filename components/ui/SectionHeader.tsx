import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

type Props = {
  title: string;
  action?: Action;
  /** Trailing content, such as a legend. */
  children?: ReactNode;
};

export function SectionHeader({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text accessibilityRole="header" variant="section" style={styles.title}>
        {title}
      </Text>
      {children}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sectionGap,
    paddingBottom: SPACING.cardGap,
  },
  title: { flex: 1 },
});
