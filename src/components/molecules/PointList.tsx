import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ToneName } from '../../theme/colors';
import { AppText } from '../atoms/AppText';
import { IconTile } from '../atoms/IconTile';
import { Panel } from '../atoms/Panel';
import { Column, Row } from '../atoms/Stack';

export interface Point {
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  message: string;
}

/** A panel for each point: an icon and a heading above a paragraph. */
export function PointList({ points }: { points: Point[] }): ReactElement {
  return (
    <Column gap="md">
      {points.map(({ icon, tone, title, message }) => (
        <Panel key={title}>
          <Row gap="md">
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="button" style={{ flex: 1 }}>
              {title}
            </AppText>
          </Row>
          <AppText color="textSecondary">{message}</AppText>
        </Panel>
      ))}
    </Column>
  );
}
