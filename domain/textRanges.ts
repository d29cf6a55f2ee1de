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
