import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { StudyText } from '../../../../components/molecules/StudyText';
import type { ReportUnsafeAction } from '../../../../domain/oral/report';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';
import { IconLine } from './IconLine';

export function UnsafeActionNote({ action }: { action: ReportUnsafeAction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <IconLine icon={TriangleAlert} tone="error">
        <AppText role="heading" variant="overline" tone="error">
          {t('oral.report.unsafe')}
        </AppText>
        <StudyText variant="label">{action.text}</StudyText>
        <StudyText variant="chip" weight="regular" tone="error">
          {`“${action.evidence}”`}
        </StudyText>
        <StudyText>{action.consequence}</StudyText>
      </IconLine>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  note: { padding: SPACING.md, borderRadius: RADIUS.small, backgroundColor: tones.error.fill },
}));
