import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { PASS_PERCENT } from '../../../../domain/mockExams/mockAttempt';
import type { AttemptSummary } from '../../../../domain/mockExams/mockHistory';
import { roundScore } from '../../../../domain/readiness/roundScore';
import { useFormatters } from '../../../../i18n/useFormatters';
import { BRAND_COLORS, navyColors } from '../../../../theme/colors';

const WIDTH = 320;
const HEIGHT = 130;
const INSET = 7;
const LEGEND_WIDTH = 22;
const PASS_LINE_STROKE = { stroke: navyColors.textSecondary, strokeDasharray: '4 5' };

function getY(percent: number): number {
  return INSET + (1 - percent / 100) * (HEIGHT - 2 * INSET);
}

function getX(index: number, pointCount: number): number {
  return pointCount === 1 ? WIDTH / 2 : INSET + (index / (pointCount - 1)) * (WIDTH - 2 * INSET);
}

export function TrendChart({ summaries }: { summaries: AttemptSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const pointCount = summaries.length;
  const linePoints = summaries
    .map(({ scorePct }, index) => `${getX(index, pointCount)},${getY(scorePct)}`)
    .join(' ');
  const [firstDate, lastDate] = [summaries[0], summaries.at(-1)].map(
    (summary) => summary && formatDate(summary.submittedAt, 'dayMonth'),
  );

  return (
    <Hero>
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('mock.trend')}
        </AppText>
        <Row>
          <Svg aria-hidden width={LEGEND_WIDTH} height={2}>
            <Line x1={0} x2={LEGEND_WIDTH} y1={1} y2={1} {...PASS_LINE_STROKE} />
          </Svg>
          <AppText variant="caption" color="textSecondary" style={{ flex: 1 }}>
            {t('mock.passLine', { percent: formatPercent(PASS_PERCENT) })}
          </AppText>
        </Row>
      </Column>
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        aria-label={summaries.map(({ scorePct }) => formatPercent(roundScore(scorePct))).join(', ')}
      >
        <Svg
          width="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          style={{ aspectRatio: WIDTH / HEIGHT }}
        >
          <Polygon
            points={`${getX(0, pointCount)},${getY(0)} ${linePoints} ${getX(pointCount - 1, pointCount)},${getY(0)}`}
            fill={BRAND_COLORS.lime}
            opacity={0.12}
          />
          <Line x1={0} x2={WIDTH} y1={getY(0)} y2={getY(0)} stroke={navyColors.border} />
          <Line
            x1={0}
            x2={WIDTH}
            y1={getY(PASS_PERCENT)}
            y2={getY(PASS_PERCENT)}
            {...PASS_LINE_STROKE}
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={BRAND_COLORS.lime}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {summaries.map(({ id, scorePct }, index) => (
            <Circle
              key={id}
              cx={getX(index, pointCount)}
              cy={getY(scorePct)}
              r={4.5}
              fill={scorePct >= PASS_PERCENT ? BRAND_COLORS.lime : BRAND_COLORS.coral}
              stroke={BRAND_COLORS.midnight}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
        <Row style={{ justifyContent: 'space-between' }}>
          {[firstDate, lastDate].map((label, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {label}
            </AppText>
          ))}
        </Row>
      </DirectionView>
    </Hero>
  );
}
