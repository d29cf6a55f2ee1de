import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';

/** The colour of a series or a slice, beside its name. */
export function Swatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADII.round },
});
