import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as a person does: an emoji is one. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}
