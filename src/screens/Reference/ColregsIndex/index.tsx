import Info from 'lucide-react-native/icons/info';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { StudyText } from '../../../components/molecules/StudyText';
import { Screen } from '../../../components/organisms/Screen';
import { listColregsRules } from '../../../content/colregs';
import { PART_TITLES, SECTION_TITLES } from '../../../domain/colregs/titles';
import { COLREGS_PARTS } from '../../../domain/colregs/types';
import { SPACING } from '../../../theme/metrics';
import { RuleGroup } from './components/RuleGroup';

export function ColregsIndexScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('reference.colregs')} />}>
      <Notice icon={Info} tone="info" message={t('citation.studyWording')} />
      {COLREGS_PARTS.map((part) => {
        const rules = listColregsRules().filter((rule) => rule.part === part);
        return (
          <Fragment key={part}>
            <StudyText role="heading" variant="heading" style={{ marginTop: SPACING.sm }}>
              {PART_TITLES[part]}
            </StudyText>
            {[...new Set(rules.map((rule) => rule.section))].map((section) => (
              <RuleGroup
                key={section ?? part}
                sectionTitle={section && SECTION_TITLES[section]}
                rules={rules.filter((rule) => rule.section === section)}
              />
            ))}
          </Fragment>
        );
      })}
    </Screen>
  );
}
