const LEADING_LEGAL_FORMS = /^(?:\s|\([주유사재합]\)|주식회사|유한회사|[농어]업회사법인)+/;

/** Returns the first letter or digit of `name` after any leading legal form: (주)파워온 gives 파. */
export function getCompanyInitial(name: string): string {
  const bareName = name.normalize('NFKC').replace(LEADING_LEGAL_FORMS, '');
  return (bareName.match(/[\p{L}\p{N}]/u)?.[0] ?? name.charAt(0)).toUpperCase();
}
