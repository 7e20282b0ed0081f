import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { StudyText } from '../../../components/molecules/StudyText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

/** The candidate's words. Empty `text` is "I don't know". */
export function AnswerBubble({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.bubble}>
      <AppText variant="caption" color="textSecondary">
        {t('oral.session.youSaid')}
      </AppText>
      {text === '' ? <AppText>{t('oral.dontKnow')}</AppText> : <StudyText>{text}</StudyText>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    alignSelf: 'flex-end',
    gap: 2,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md - 2,
    borderRadius: RADIUS.card,
    borderBottomEndRadius: SPACING.xs,
    backgroundColor: colors.surfaceVariant,
  },
}));
