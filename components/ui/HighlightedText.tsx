import type { ReactElement } from 'react';

import { splitByRanges, type TextRange } from '@/domain/textRanges';

import { Text, type TextProps } from './Text';

type Props = Omit<TextProps, 'children'> & { text: string; ranges?: readonly TextRange[] };

export function HighlightedText({ text, ranges = [], ...textProps }: Props): ReactElement {
  return (
    <Text {...textProps}>
      {splitByRanges(text, ranges).map((segment, index) =>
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
