import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { StatRow } from '../../../components/molecules/StatRow';
import { ModuleGate } from '../../../components/organisms/ModuleGate';
import { Screen } from '../../../components/organisms/Screen';
import { countDeck } from '../../../domain/flashcards/deck';
import { forecastReviews, listMostLapsedCards } from '../../../domain/flashcards/deckStatistics';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectDeck, selectNewCardAllowance } from '../../../store/cards/selectors';
import { selectNow } from '../../../store/environment/selectors';
import { useAppSelector } from '../../../store/hooks';
import { ForecastChart } from '../components/ForecastChart';
import { LapsedCardList } from './components/LapsedCardList';

export function CardStatisticsScreen({
  route,
  navigation,
}: RootScreenProps<'CardStatistics'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { moduleId } = route.params;
  const now = useAppSelector(selectNow);
  const deck = useAppSelector((state) => selectDeck(state, moduleId));
  const { dailyLimit } = useAppSelector(selectNewCardAllowance);
  const { newCount, learningCount, matureCount } = countDeck(deck);

  return (
    <ModuleGate moduleId={moduleId}>
      <Screen header={<ScreenHeader title={t('cards.statisticsTitle')} />}>
        <StatRow
          stats={[
            { value: formatNumber(newCount), label: t('cards.count.new') },
            { value: formatNumber(learningCount), label: t('cards.count.learning') },
            { value: formatNumber(matureCount), label: t('cards.count.mature') },
          ]}
        />
        <AppText variant="caption" color="textSecondary">
          {t('cards.pacingNote', { count: dailyLimit })}
        </AppText>
        {deck.seenCards.length === 0 ? (
          <EmptyState
            icon={Layers}
            tone="violet"
            title={t('cards.noStatisticsTitle')}
            message={t('cards.noStatisticsMessage')}
          >
            <Button
              label={t('module.reviewCards')}
              onPress={() => navigation.popTo('Flashcards', { moduleId })}
            />
          </EmptyState>
        ) : (
          <>
            <SectionTitle>{t('cards.forecast')}</SectionTitle>
            <ForecastChart days={forecastReviews(deck, now)} />
            <SectionTitle>{t('cards.mostLapsed')}</SectionTitle>
            <LapsedCardList cards={listMostLapsedCards(deck)} />
          </>
        )}
      </Screen>
    </ModuleGate>
  );
}
