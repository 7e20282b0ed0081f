import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';
import { FigureView } from '../figures/FigureView';

interface ZoomableFigureProps {
  reference: string;
  moduleId: string;
  caption?: string;
  /** Replaces the navigation to `FigureZoom`, for a screen that must stay focused. */
  onPress?: () => void;
}

/** A framed figure that opens full screen when it is tapped. */
export function ZoomableFigure({
  reference,
  moduleId,
  caption,
  onPress,
}: ZoomableFigureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('lesson.enlarge')}
      onPress={
        onPress ?? (() => navigation.navigate('FigureZoom', { reference, moduleId, caption }))
      }
      style={styles.frame}
    >
      <FigureView reference={reference} moduleId={moduleId} />
      {caption !== undefined && (
        <Row style={styles.captionBar}>
          <AppText variant="caption" color="textSecondary" isEnglish style={styles.caption}>
            {caption}
          </AppText>
          <Icon icon={Maximize2} size={16} color="textSecondary" />
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  captionBar: { paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.sm + 2 },
  caption: { flex: 1 },
}));
