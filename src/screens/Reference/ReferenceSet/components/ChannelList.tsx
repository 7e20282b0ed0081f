import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { listVhfChannels } from '../../../../content/referenceSets';
import { BRAND_COLORS } from '../../../../theme/colors';
import { SPACING } from '../../../../theme/metrics';
import { ItemSections } from './ItemSections';

export function ChannelList(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{t('referenceSets.vhf.intro')}</AppText>
      <ItemSections
        layout="rows"
        items={listVhfChannels()}
        getPreview={({ id, summary, shipMhz }) => ({
          title: summary,
          subtitle: `Channel ${id} · ${shipMhz}\u00a0MHz`,
          picture: (
            <View style={styles.display}>
              <AppText
                variant="numeral"
                color="accent"
                isCentered
                isEnglish
                allowFontScaling={false}
              >
                {id}
              </AppText>
            </View>
          ),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  display: { paddingVertical: SPACING.sm, backgroundColor: BRAND_COLORS.midnight },
});
