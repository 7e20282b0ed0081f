import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import type { VhfChannel } from '../../../../domain/reference/setItems';
import { EntryHeading } from './EntryHeading';
import { MeasureGrid } from './MeasureGrid';

export function ChannelDetail({ item: channel }: { item: VhfChannel }): ReactElement {
  const { t } = useTranslation();
  const { shipMhz, coastMhz } = channel;
  const mode = coastMhz === undefined || coastMhz === shipMhz ? 'simplex' : 'duplex';
  const frequencies = [
    { label: t('referenceSets.vhf.shipFrequency'), value: `${shipMhz} MHz` },
    ...(coastMhz === undefined
      ? []
      : [{ label: t('referenceSets.vhf.coastFrequency'), value: `${coastMhz} MHz` }]),
  ];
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
          <AppText variant="label">{t(`referenceSets.vhf.${mode}`)}</AppText>
        </Column>
      </Hero>
      <EntryHeading overline={channel.category} title={channel.summary} lead={channel.usage} />
      <MeasureGrid measures={frequencies} />
    </>
  );
}

const styles = StyleSheet.create({ channelNumber: { fontSize: 72, lineHeight: 84 } });
