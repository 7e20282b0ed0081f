import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../../../components/atoms/Icon';
import { Column, Row } from '../../../../components/atoms/Stack';
import type { ToneName } from '../../../../theme/colors';

interface IconLineProps {
  icon: LucideIcon;
  tone: ToneName;
  children: ReactNode;
}

export function IconLine({ icon, tone, children }: IconLineProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon icon={icon} tone={tone} />
      <Column isFlexible gap="xs">
        {children}
      </Column>
    </Row>
  );
}
