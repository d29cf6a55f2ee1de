import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/spacing';

/** A banner above the records, with the gap to whatever follows it. */
export function ResultBanner(bannerProps: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.container}>
      <Banner {...bannerProps} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: SPACING.cardGap } });
