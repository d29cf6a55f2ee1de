import type { StatusReason } from '@/integrations/api/generated';

import type { Tone } from './colors';

export const STATUS_REASON_TONES: Record<StatusReason, Tone> = {
  amended: 'neutral',
  expired: 'warning',
  sanctioned: 'warning',
  unknown: 'neutral',
  revoked: 'danger',
  surrendered: 'danger',
};
