import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DirectionView } from '../../../components/atoms/DirectionView';
import { ListPanel } from '../../../components/molecules/ListPanel';
import { ListRow } from '../../../components/molecules/ListRow';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { Screen } from '../../../components/organisms/Screen';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import libraries from './libraries.json';

interface Credit {
  name: string;
  notice: string;
  url: string;
}

/** Legal notices keep their English wording in every interface language. */
const CONTENT_CREDITS: Credit[] = [
  {
    name: 'MSN 1781, Maritime and Coastguard Agency',
    notice:
      'Contains public sector information licensed under the Open Government Licence v3.0. The Rules are given in our own study wording.',
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
  {
    name: 'Bricolage Grotesque',
    notice: 'Copyright 2022 The Bricolage Grotesque Project Authors. SIL Open Font License 1.1.',
    url: 'https://openfontlicense.org/open-font-license-official-text/',
  },
];

const LIBRARY_CREDITS: Credit[] = libraries.map(({ name, licence, copyrights }) => ({
  name,
  notice: [licence, ...copyrights].join('\n'),
  url: `https://www.npmjs.com/package/${name}`,
}));

function CreditList({ credits }: { credits: Credit[] }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <DirectionView direction="ltr">
      <ListPanel>
        {credits.map(({ name, notice, url }) => (
          <ListRow
            key={name}
            title={name}
            isTitleEnglish
            subtitle={notice}
            isSubtitleEnglish
            onPress={() => openUrl(url)}
          />
        ))}
      </ListPanel>
    </DirectionView>
  );
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('licences.title')} />}>
      <SectionTitle>{t('licences.content')}</SectionTitle>
      <CreditList credits={CONTENT_CREDITS} />
      <SectionTitle>{t('licences.software')}</SectionTitle>
      <CreditList credits={LIBRARY_CREDITS} />
    </Screen>
  );
}
