import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { SIZES } from '@/constants/sizes';
import { TEXT_VARIANTS } from '@/constants/typography';

import { Pressable } from './Pressable';
import { Text } from './Text';

export type Action = { label: string; onPress: () => void };

const HIT_SLOP = (SIZES.touchTarget - TEXT_VARIANTS.small.lineHeight) / 2;

export function TextButton({
  label,
  onPress,
  color = 'accent',
}: Action & { color?: ColorName }): ReactElement {
  return (
    <Pressable hitSlop={HIT_SLOP} onPress={onPress}>
      <Text variant="small" weight="semiBold" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
