import type { Language } from '@/domain/language';

import { en } from './en';
import { ko, type Messages } from './ko';

export const MESSAGES: Record<Language, Messages> = { ko, en };
