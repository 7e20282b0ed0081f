import { useTranslation } from 'react-i18next';
import { MODULES } from '../content/syllabus';
import { FULL_SCOPE } from '../domain/mockExams/mockAttempt';

/** Returns a function that names a stored paper's scope. An unknown module shows as its id. */
export function useScopeTitle(): (scope: string) => string {
  const { t } = useTranslation();
  return (scope) =>
    scope === FULL_SCOPE
      ? t('mock.fullPaper')
      : (MODULES.find(({ id }) => id === scope)?.shortTitle ?? scope);
}
