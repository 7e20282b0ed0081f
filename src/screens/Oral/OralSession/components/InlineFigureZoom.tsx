import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Column, Row } from '../../../../components/atoms/Stack';
import { ZoomViewport } from '../../../../components/figures/ZoomViewport';
import { GUTTER } from '../../../../theme/metrics';

interface InlineFigureZoomProps {
  reference: string;
  moduleId: string;
  onClose: () => void;
}

/** The `FigureZoom` route would freeze the session screen and hide its timer and controls. */
export function InlineFigureZoom({ onClose, ...figure }: InlineFigureZoomProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible gap="xs">
      <Row gap="md" style={styles.header}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('lesson.zoomHint')}
        </AppText>
      </Row>
      <ZoomViewport {...figure} />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: GUTTER }, hint: { flex: 1 } });
