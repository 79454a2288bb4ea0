import { normalizeText } from './mazeCode';
import { isValidSeed } from './parameters';

/** Plain digits, or groups of three digits with one kind of separator. */
const SEED_PATTERN = /^(\d+|\d{1,3}([,.'’_ ])\d{3}(\2\d{3})*)$/;

type SeedResult = { ok: true; seed: number | null } | { ok: false };

/** Parses the seed field. Blank text is valid and gives a `seed` of null. */
export function parseSeed(text: string): SeedResult {
  const trimmedText = normalizeText(text).trim();
  if (trimmedText === '') return { ok: true, seed: null };

  const seed = Number(trimmedText.replace(/\D/g, ''));
  return SEED_PATTERN.test(trimmedText) && isValidSeed(seed) ? { ok: true, seed } : { ok: false };
}
