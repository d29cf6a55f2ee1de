/** Joins the phrases that are present with a middle dot. */
export function joinPhrases(phrases: (string | null | false)[]): string {
  return phrases.filter(Boolean).join(' · ');
}
