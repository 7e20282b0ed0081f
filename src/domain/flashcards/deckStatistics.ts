import { getStudyDayStart } from '../time/studyDay';
import type { Deck, SeenCard } from './deck';

const FORECAST_DAY_COUNT = 14;
const MOST_LAPSED_LIMIT = 10;

export interface ForecastDay {
  dayStart: Date;
  dueCount: number;
}

/** Counts the cards that each coming study day offers. Today includes every overdue card. */
export function forecastReviews({ seenCards }: Deck, now: Date): ForecastDay[] {
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => {
    const dayStart = getStudyDayStart(now, dayOffset);
    const startMs = dayOffset === 0 ? 0 : dayStart.getTime();
    const endMs = getStudyDayStart(now, dayOffset + 1).getTime();
    const dueCards = seenCards.filter(({ offerMs }) => offerMs >= startMs && offerMs < endMs);
    return { dayStart, dueCount: dueCards.length };
  });
}

export function listMostLapsedCards({ seenCards }: Deck): SeenCard[] {
  return seenCards
    .filter((card) => card.progress.lapses > 0)
    .sort((first, second) => second.progress.lapses - first.progress.lapses)
    .slice(0, MOST_LAPSED_LIMIT);
}
