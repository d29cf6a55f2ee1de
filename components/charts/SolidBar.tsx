import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';

type Props = {
  color: string;
  /** The part of the available width to fill, from 0 to 1. */
  ratio?: number;
};

export function SolidBar({ color, ratio = 1 }: Props): ReactElement {
  const minWidth = ratio > 0 ? SIZES.bar : 0;
  return (
    <View style={[styles.bar, { width: `${ratio * 100}%`, minWidth, backgroundColor: color }]} />
  );
}

const styles = StyleSheet.create({ bar: { height: SIZES.bar, borderRadius: RADII.round } });
