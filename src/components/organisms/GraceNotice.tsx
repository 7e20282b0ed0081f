import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getGraceEnd } from '../../domain/entitlement/entitlement';
import { useFormatters } from '../../i18n/useFormatters';
import { selectAccessStatus, selectEntitlement } from '../../store/entitlement/selectors';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../molecules/Notice';

/** Warns of the end of the offline grace period. It renders nothing outside that period. */
export function GraceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entitlement = useAppSelector(selectEntitlement);
  const accessStatus = useAppSelector(selectAccessStatus);
  if (accessStatus !== 'grace' || entitlement === null) return null;

  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={t('subscription.graceTitle')}
      message={t('subscription.graceMessage', {
        date: formatDate(getGraceEnd(entitlement), 'dateTime'),
      })}
    />
  );
}
