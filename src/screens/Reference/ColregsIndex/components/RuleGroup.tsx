import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { StudyText } from '../../../../components/molecules/StudyText';
import type { ColregsRule } from '../../../../domain/colregs/types';
import { RADIUS } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';
import { EnglishRow } from '../../components/EnglishRow';

interface RuleGroupProps {
  sectionTitle?: string;
  rules: ColregsRule[];
}

export function RuleGroup({ sectionTitle, rules }: RuleGroupProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      {sectionTitle !== undefined && (
        <StudyText role="heading" variant="overline" color="textSecondary">
          {sectionTitle}
        </StudyText>
      )}
      <ListPanel>
        {rules.map(({ ref, title, summary }) => (
          <EnglishRow
            key={ref}
            title={title}
            subtitle={summary}
            leading={
              <View style={styles.number}>
                <AppText aria-label={ref} variant="button" isEnglish allowFontScaling={false}>
                  {ref.split(' ')[1]}
                </AppText>
              </View>
            }
            onPress={() => navigation.navigate('ColregsRule', { citedRef: ref })}
          />
        ))}
      </ListPanel>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
}));
