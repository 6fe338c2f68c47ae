import { MAX_RATING, MIN_RATING } from '@concert-history/protocol/limits';
import { getMatchRatio } from '../lookups';

const SCALES = [5, 10, 100];
/** An occasional 6 out of 5 does not change a column's scale. */
const MIN_SCALE_COVERAGE = 0.9;
const NUMBER_PATTERN =
  /^(\d{1,3}(?:[.,]\d+)?)\s?(?:(?:\/|out of|of|von|sur|de)\s?(\d+))?\s?(?:stars?|sterne?|[★⭐*])?$/i;
const STARS_PATTERN = /^(?:[★⭐*]\ufe0f?\s?)+☆*$/;

function parseScore(text: string): { score: number; scale?: number } | null {
  if (STARS_PATTERN.test(text)) return { score: text.replace(/[^★⭐*]/g, '').length };
  const [, score, scale] = NUMBER_PATTERN.exec(text) ?? [];
  return score ? { score: Number(score.replace(',', '.')), scale: scale ? Number(scale) : undefined } : null;
}

export function isRatingText(text: string): boolean {
  return parseScore(text) !== null;
}

/** The highest possible score of the values that do not state one. */
export function inferRatingScale(texts: readonly string[]): number {
  const scores = texts.map(parseScore).flatMap((parsed) => (parsed && !parsed.scale ? parsed.score : []));
  return (
    SCALES.find((scale) => getMatchRatio(scores, (score) => score <= scale) >= MIN_SCALE_COVERAGE) ??
    MAX_RATING
  );
}

/** Converts to the app's scale. `isExact` is false if that required rounding. */
export function parseRating(text: string, defaultScale: number): { rating: number; isExact: boolean } | null {
  const parsed = parseScore(text);
  const scaledScore = parsed ? (parsed.score * MAX_RATING) / (parsed.scale ?? defaultScale) : 0;
  if (!(scaledScore > 0 && scaledScore <= MAX_RATING)) return null;

  const rating = Math.max(MIN_RATING, Math.round(scaledScore));
  return { rating, isExact: rating === scaledScore };
}
