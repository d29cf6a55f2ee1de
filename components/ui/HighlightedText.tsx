import type { ReactElement } from 'react';

import { elideLeadingText, splitByRanges, type TextRange } from '@/domain/textRanges';

import { Text, type TextProps } from './Text';

/** What one line of a row holds on a narrow phone. The title shares its line with the date. */
const COLUMN_COUNTS = { title: 18, other: 32 };

type Props = Omit<TextProps, 'children'> & {
  text: string;
  ranges?: readonly TextRange[];
  /** Names the field, before `text` on the same line. */
  label?: string;
};

export function HighlightedText({ text, ranges = [], label, ...textProps }: Props): ReactElement {
  const segments = splitByRanges(text, ranges);
  const columnCount = COLUMN_COUNTS[textProps.variant === 'rowTitle' ? 'title' : 'other'];
  const visibleSegments =
    textProps.numberOfLines === 1 ? elideLeadingText(segments, { columnCount, label }) : segments;
  return (
    <Text {...textProps}>
      {label !== undefined && (
        <Text variant={textProps.variant} color="textSecondary">{`${label} `}</Text>
      )}
      {visibleSegments.map((segment, index) =>
        segment.isHighlighted ? (
          <Text
            key={index}
            testID="highlight"
            variant={textProps.variant}
            color="accent"
            weight="bold"
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
