import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import type { VhfChannel } from '../../../../domain/reference/setItems';
import { FactRow } from '../../components/FactRow';
import { EntryHeading } from './EntryHeading';

export function ChannelDetail({ item: channel }: { item: VhfChannel }): ReactElement {
  const { t } = useTranslation();
  const { shipMhz, coastMhz } = channel;
  const mode = coastMhz === undefined || coastMhz === shipMhz ? 'simplex' : 'duplex';
  return (
    <>
      <Hero>
        <Column accessible>
          <AppText variant="overline" color="textSecondary">
            {t('referenceSets.vhf.channel')}
          </AppText>
          <AppText
            variant="title"
            color="accent"
            isEnglish
            allowFontScaling={false}
            style={styles.channelNumber}
          >
            {channel.id}
          </AppText>
          <AppText variant="heading" isEnglish>{`${shipMhz} MHz`}</AppText>
        </Column>
      </Hero>
      <EntryHeading overline={channel.category} title={channel.summary} lead={channel.usage} />
      <ListPanel>
        <FactRow label={t('referenceSets.vhf.shipFrequency')}>{`${shipMhz} MHz`}</FactRow>
        {coastMhz !== undefined && (
          <FactRow label={t('referenceSets.vhf.coastFrequency')}>{`${coastMhz} MHz`}</FactRow>
        )}
        <FactRow label={t('referenceSets.vhf.mode')}>
          <AppText>{t(`referenceSets.vhf.${mode}`)}</AppText>
        </FactRow>
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({ channelNumber: { fontSize: 72, lineHeight: 84 } });
