import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { StatRow } from '../../../../components/molecules/StatRow';
import { Screen } from '../../../../components/organisms/Screen';
import { forecastReviews } from '../../../../domain/flashcards/deckStatistics';
import { EXTRA_NEW_CARD_COUNT } from '../../../../domain/flashcards/newCardPacing';
import { summarizeSession } from '../../../../domain/flashcards/reviewSession';
import { useFormatters } from '../../../../i18n/useFormatters';
import {
  selectDeck,
  selectNextOfferTime,
  selectQueueCounts,
} from '../../../../store/cards/selectors';
import { selectNow } from '../../../../store/environment/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { ForecastChart } from '../../components/ForecastChart';
import type { ReviewController } from '../hooks/useReviewSession';

interface SessionEndProps {
  header: ReactNode;
  moduleId: string | undefined;
  review: ReviewController;
}

/** The closing summary, or the "Nothing due" state when no card has been graded. */
export function SessionEnd({ header, moduleId, review }: SessionEndProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const deck = useAppSelector((state) => selectDeck(state, moduleId));
  const { queuedCount } = useAppSelector((state) => selectQueueCounts(state, moduleId));
  const { cardCount, newCardCount, recalledCount } = summarizeSession(review.session);
  const extraCount = Math.min(EXTRA_NEW_CARD_COUNT, deck.unseenCards.length);
  const nextOfferTime = useAppSelector((state) => selectNextOfferTime(state, moduleId)) ?? now;
  const status =
    queuedCount > 0
      ? t('cards.moreDue')
      : t('cards.nothingDue', { time: formatDate(nextOfferTime, 'dateTime') });
  const isLocked = review.isInputLocked;

  return (
    <Screen
      header={header}
      footer={
        <>
          {queuedCount > 0 ? (
            <Button
              variant="subtle"
              label={t('home.reviewDue', { count: queuedCount })}
              onPress={review.refillQueue}
            />
          ) : (
            extraCount > 0 && (
              <Button
                variant="subtle"
                label={t('cards.learnMore', { count: extraCount })}
                onPress={review.learnMore}
              />
            )
          )}
          <Button
            label={t('common.done')}
            isLocked={isLocked}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon={cardCount > 0 ? CircleCheck : MoonStar}
        tone={cardCount > 0 ? 'success' : 'violet'}
        title={t(cardCount > 0 ? 'cards.sessionComplete' : 'cards.upToDate')}
        message={status}
      >
        {cardCount > 0 ? (
          <StatRow
            stats={[
              { value: formatNumber(cardCount), label: t('cards.reviewed') },
              { value: formatNumber(newCardCount), label: t('module.newCards') },
              {
                value: formatPercent((recalledCount * 100) / cardCount),
                label: t('cards.recalled'),
              },
            ]}
          />
        ) : (
          <ForecastChart days={forecastReviews(deck, now)} />
        )}
        <Button
          variant="plain"
          icon={ChartColumn}
          label={t('cards.seeForecast')}
          onPress={() => navigation.navigate('CardStatistics', { moduleId })}
        />
      </EmptyState>
    </Screen>
  );
}
