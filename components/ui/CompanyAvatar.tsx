import type { ReactElement } from 'react';

import type { Tone } from '@/constants/colors';
import type { AvatarSize } from '@/constants/sizes';
import { getCompanyInitial } from '@/domain/companyInitial';

import { Avatar } from './Avatar';

const COMPANY_TONES: Tone[] = ['warning', 'accent', 'kc'];

type Props = { name: string; size?: AvatarSize };

/** The tone derives from the initial, so a company looks the same on every screen. */
export function CompanyAvatar({ name, size }: Props): ReactElement {
  const initial = getCompanyInitial(name);
  const tone = COMPANY_TONES[initial.charCodeAt(0) % COMPANY_TONES.length];
  return <Avatar initial={initial} tone={tone} size={size} />;
}
