/** Joins the phrases that are present with a middle dot. */
export function joinPhrases(phrases: (string | null | false)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** Joins the lines that are present. */
export function joinLines(lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}
