import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { SIZES } from '@/constants/sizes';

const CORNER_RATIO = 0.26;

export function LogoMark({ size = SIZES.logo }: { size?: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('@/assets/images/logo.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
