import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';

type Props = Pick<ViewProps, 'accessibilityLabel' | 'style' | 'children'> & {
  onPress: (() => void) | undefined;
};

/** A figure that opens its records. Without `onPress` it is plain text, not a disabled button. */
export function FigureLink({ onPress, ...viewProps }: Props): ReactElement {
  return onPress ? (
    <Pressable onPress={onPress} {...viewProps} />
  ) : (
    <View accessible {...viewProps} />
  );
}
