import type { ReactElement } from 'react';

import { elideLeadingText, splitByRanges, type TextRange } from '@/domain/textRanges';

import { Text, type TextProps } from './Text';

type Props = Omit<TextProps, 'children'> & { text: string; ranges?: readonly TextRange[] };

export function HighlightedText({ text, ranges = [], ...textProps }: Props): ReactElement {
  const segments = splitByRanges(text, ranges);
  const visibleSegments = textProps.numberOfLines === 1 ? elideLeadingText(segments) : segments;
  return (
    <Text {...textProps}>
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
