import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/spacing';

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.inlineGap,
    rowGap: SPACING.sm,
  },
});
