import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Chip } from '../../../../components/atoms/Chip';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Panel } from '../../../../components/atoms/Panel';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Waveform } from '../../components/Waveform';
import { useMicrophoneCheck, type CheckStatus } from '../hooks/useMicrophoneCheck';

const STATUS_TILES: Record<CheckStatus, ComponentProps<typeof IconTile>> = {
  idle: { icon: Mic, tone: 'violet' },
  listening: { icon: Mic, tone: 'violet' },
  heard: { icon: Check, tone: 'success' },
  silent: { icon: MicOff, tone: 'warning' },
  failed: { icon: MicOff, tone: 'error' },
};

interface MicrophoneCheckProps {
  requestMicrophone: () => Promise<boolean>;
}

export function MicrophoneCheck({ requestMicrophone }: MicrophoneCheckProps): ReactElement {
  const { t } = useTranslation();
  const { status, subscribeToLevels, start, finish } = useMicrophoneCheck();
  const isListening = status === 'listening';

  async function requestAndStart(): Promise<void> {
    if (await requestMicrophone()) start();
  }

  return (
    <Panel>
      <Row gap="md">
        <IconTile {...STATUS_TILES[status]} />
        <Column isFlexible>
          <AppText variant="label">{t('oral.microphone.title')}</AppText>
          <AppText aria-live="polite" variant="caption" color="textSecondary">
            {t(`oral.microphone.${status}`)}
          </AppText>
        </Column>
      </Row>
      <Row gap="md">
        <Column isFlexible>
          <Waveform subscribeToLevels={isListening ? subscribeToLevels : null} height={44} />
        </Column>
        <Chip
          label={t(isListening ? 'oral.microphone.stop' : 'oral.microphone.test')}
          onPress={isListening ? finish : requestAndStart}
        />
      </Row>
    </Panel>
  );
}
