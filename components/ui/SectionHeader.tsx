import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';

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
    // Keeps the content below from covering the action's touch area.
    paddingBottom: (SIZES.touchTarget - TEXT_VARIANTS.section.lineHeight) / 2,
  },
  title: { flex: 1 },
});
