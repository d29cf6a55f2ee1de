import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Banner } from './Banner';

/** A banner above a screen's content, with the gap to whatever follows it. */
export function ContentBanner(bannerProps: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.container}>
      <Banner {...bannerProps} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: SPACING.cardGap } });
