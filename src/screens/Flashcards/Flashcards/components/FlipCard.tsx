import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { FigureView } from '../../../../components/figures/FigureView';
import { StudyText } from '../../../../components/molecules/StudyText';
import { CardAnswer } from '../../components/CardAnswer';
import type { Card } from '../../../../domain/syllabus/types';
import { selectCardProgress } from '../../../../store/cards/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { BRAND_COLORS } from '../../../../theme/colors';
import { GUTTER, MOTION_DURATION_MS, RADIUS, SPACING } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';

function CardStatusBadge({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const progress = useAppSelector((state) =>
    selectCardProgress(state, { moduleId: card.moduleId, cardId: card.id }),
  );
  if (progress?.isRelearning) return <Badge label={t('cards.status.relearning')} tone="error" />;
  if (progress?.forcedDueAt) return <Badge label={t('cards.status.missed')} tone="warning" />;
  return progress ? (
    <Badge label={t('cards.status.review')} />
  ) : (
    <Badge label={t('cards.status.new')} tone="info" />
  );
}

interface FlipCardProps {
  card: Card;
  isFlipped: boolean;
  isLocked: boolean;
  onFlip: () => void;
}

export function FlipCard({ card, isFlipped, isLocked, onFlip }: FlipCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const angle = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1400 }, { rotateY: `${angle.get()}deg` }],
  }));

  useEffect(() => {
    if (!isFlipped) return;
    angle.set(
      withSequence(
        withTiming(-80, { duration: 0 }),
        withTiming(0, { duration: MOTION_DURATION_MS }),
      ),
    );
    AccessibilityInfo.announceForAccessibility(card.back);
  }, [isFlipped, angle, card]);

  const figure = card.figure !== undefined && (
    <FigureView reference={card.figure} moduleId={card.moduleId} />
  );

  return (
    <Animated.View style={[styles.shadow, rotationStyle]}>
      <ScrollView
        ref={scrollRef}
        style={styles.card}
        contentContainerStyle={styles.fill}
        // A tall figure would otherwise hide the answer below the fold.
        onContentSizeChange={() =>
          isFlipped && figure && scrollRef.current?.scrollToEnd({ animated: false })
        }
      >
        {isFlipped ? (
          <>
            {figure}
            <Column gap="md" style={[styles.text, !figure && styles.centeredText]}>
              <CardAnswer card={card} />
            </Column>
          </>
        ) : (
          <Touchable
            accessibilityHint={t('cards.showAnswer')}
            disabled={isLocked}
            onPress={onFlip}
            style={styles.fill}
          >
            {figure}
            <Column gap="md" style={[styles.text, styles.fill]}>
              <Row>
                <CardStatusBadge card={card} />
              </Row>
              <Column style={styles.centeredText}>
                <StudyText variant="headline" isCentered={!figure}>
                  {card.front}
                </StudyText>
              </Column>
              <AppText variant="caption" color="textSecondary" isCentered>
                {t('cards.flipHint')}
              </AppText>
            </Column>
          </Touchable>
        )}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shadow: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.hero,
    boxShadow: `0 8px 24px -8px ${BRAND_COLORS.shadow}`,
  },
  card: {
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1 },
  text: { padding: SPACING.lg + 4 },
  centeredText: { flexGrow: 1, justifyContent: 'center' },
}));
