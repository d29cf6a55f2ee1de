/** UTF-16 offsets into a string; `end` is exclusive. */
export type TextRange = { start: number; end: number };

type TextSegment = { text: string; isHighlighted: boolean };

/** Splits `text` at `ranges`, which may be unordered and may overlap. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const start = Math.max(range.start, offset);
    const end = Math.max(range.end, start);
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}

const CONTEXT_LENGTH = 6;

/** A Hangul syllable is about as wide as two ASCII characters. */
function countColumns(text: string): number {
  return text.replace(/[^ -~]/gu, '..').length;
}

/**
 * Shortens the text before the first highlight when the line would end before that highlight does.
 * The line holds `columnCount` ASCII characters, and `label` precedes the segments on it.
 */
export function elideLeadingText(
  segments: TextSegment[],
  { columnCount, label = '' }: { columnCount: number; label?: string },
): TextSegment[] {
  const [prefix, highlight] = segments;
  if (!prefix || prefix.isHighlighted || !highlight) return segments;
  const context = [...prefix.text].slice(-CONTEXT_LENGTH).join('');
  const isVisible = countColumns(label + prefix.text + highlight.text) <= columnCount;
  if (isVisible || context === prefix.text) return segments;
  return [{ ...prefix, text: `…${context}` }, ...segments.slice(1)];
}
