import type { Catalogue } from './en';

/** "%" is a percent sign unless it opens a "%{name}" placeholder. */
const SPACE_BEFORE_PUNCTUATION = / (?=[:;?!»]|%(?!\{))/g;

function replaceSpaces(message: string): string {
  return message.replace(SPACE_BEFORE_PUNCTUATION, '\u00a0').replaceAll('« ', '«\u00a0');
}

/**
 * French puts a space beside some punctuation, where a line must not break. The catalogue is typed
 * with ordinary spaces, because a no-break space is invisible in source code.
 */
export function addNoBreakSpaces(catalogue: Catalogue): Catalogue {
  return JSON.parse(JSON.stringify(catalogue), (_key, value) =>
    typeof value === 'string' ? replaceSpaces(value) : value,
  );
}
