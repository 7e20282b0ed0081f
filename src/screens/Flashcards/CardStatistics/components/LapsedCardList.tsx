import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { Notice } from '../../../../components/molecules/Notice';
import { StudyText } from '../../../../components/molecules/StudyText';
import { ZoomableFigure } from '../../../../components/molecules/ZoomableFigure';
import { getCard } from '../../../../content/moduleContent';
import type { SeenCard } from '../../../../domain/flashcards/deck';
import { SPACING } from '../../../../theme/metrics';
import { CardAnswer } from '../../components/CardAnswer';

function LapsedCardRow({ moduleId, cardId, progress }: SeenCard): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const card = getCard(moduleId, cardId);
  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={{ gap: 6, paddingVertical: SPACING.md }}
      >
        <Row>
          <Badge label={t('cards.lapseCount', { count: progress.lapses })} tone="error" />
        </Row>
        {!isExpanded && <StudyText variant="label">{card.front}</StudyText>}
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={{ paddingBottom: SPACING.md }}>
          {card.figure !== undefined && (
            <ZoomableFigure reference={card.figure} moduleId={moduleId} />
          )}
          <CardAnswer card={card} />
        </Column>
      )}
    </Column>
  );
}

export function LapsedCardList({ cards }: { cards: SeenCard[] }): ReactElement {
  const { t } = useTranslation();
  if (cards.length === 0)
    return <Notice icon={Sparkles} tone="success" message={t('cards.noLapses')} />;
  return (
    <ListPanel>
      {cards.map((card) => (
        <LapsedCardRow key={card.cardId} {...card} />
      ))}
    </ListPanel>
  );
}
