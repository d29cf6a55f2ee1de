import type { TextVariant } from '@/constants/typography';

const MAX_LARGE_TITLE_LENGTH = 24;

/** `lineLength` is how many characters of a model code fit on a line of the narrowest card. */
const LARGE_VARIANTS = [
  { variant: 'figure', lineLength: 13 },
  { variant: 'title', lineLength: 15 },
] as const;

/** Returns the largest variant that does not break a word of `title`, such as a model code. */
export function selectTitleVariant(title: string): TextVariant {
  if (title.length > MAX_LARGE_TITLE_LENGTH) return 'section';
  const maxWordLength = Math.max(...title.split(' ').map((word) => word.length));
  return LARGE_VARIANTS.find(({ lineLength }) => maxWordLength <= lineLength)?.variant ?? 'section';
}
