import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Row } from '../../../../components/atoms/Stack';
import { MockCountdown } from '../../../../components/molecules/MockCountdown';
import { ScreenHeader } from '../../../../components/molecules/ScreenHeader';
import { getTimeLimitMs } from '../../../../domain/mockExams/mockTimer';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { toggleCurrentFlag } from '../../../../store/mocks/slice';
import { GUTTER, RADIUS, SPACING } from '../../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../../theme/theme';

/** The bar moves in this many steps, so it does not animate on every tick. */
const TIME_BAR_STEP_COUNT = 200;

function TimeBar({ scope }: { scope: string }): ReactElement {
  const { colors } = useTheme();
  const remainingSteps = useAppSelector((state) =>
    Math.ceil(
      ((state.mocks.timer?.remainingMs ?? 0) / getTimeLimitMs(scope)) * TIME_BAR_STEP_COUNT,
    ),
  );
  return <ProgressBar progress={remainingSteps / TIME_BAR_STEP_COUNT} color={colors.inverse} />;
}

interface PaperHeaderProps {
  scope: string;
  isFlagged: boolean;
}

export function PaperHeader({ scope, isFlagged }: PaperHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <>
      <ScreenHeader
        exit="close"
        center={
          <Row style={styles.countdown}>
            <Icon icon={Timer} size={16} />
            <MockCountdown />
          </Row>
        }
        action={
          <IconButton
            icon={Flag}
            tone={isFlagged ? 'warning' : undefined}
            label={t(isFlagged ? 'mock.unflag' : 'mock.flag')}
            onPress={() => dispatch(toggleCurrentFlag())}
          />
        }
      />
      <View style={styles.timeBar}>
        <TimeBar scope={scope} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  countdown: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  timeBar: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
}));
