import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { Screen } from '../../../../components/organisms/Screen';
import { forecastReviews } from '../../../../domain/flashcards/deckStatistics';
import { EXTRA_NEW_CARD_COUNT } from '../../../../domain/flashcards/newCardPacing';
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
import { SessionSummary } from './SessionSummary';

interface SessionEndProps {
  header: ReactNode;
  moduleId: string | undefined;
  review: ReviewController;
}

/** The closing summary, or the "Nothing due" state when no card has been graded. */
export function SessionEnd({ header, moduleId, review }: SessionEndProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const deck = useAppSelector((state) => selectDeck(state, moduleId));
  const { queuedCount } = useAppSelector((state) => selectQueueCounts(state, moduleId));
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
      {review.session.steps.length > 0 ? (
        <SessionSummary session={review.session} status={status} />
      ) : (
        <EmptyState icon={MoonStar} tone="violet" title={t('cards.upToDate')} message={status} />
      )}
      <SectionTitle>{t('cards.forecast')}</SectionTitle>
      <ForecastChart days={forecastReviews(deck, now)} />
      <Button
        variant="plain"
        icon={ChartColumn}
        label={t('cards.statisticsTitle')}
        onPress={() => navigation.navigate('CardStatistics', { moduleId })}
      />
    </Screen>
  );
}
