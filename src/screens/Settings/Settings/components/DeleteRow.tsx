import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { Dialog } from '../../../../components/organisms/Dialog';
import { useRelaunch } from '../../../../shell/RelaunchContext';
import { useAppDispatch } from '../../../../store/hooks';
import { deleteUserData } from '../../../../store/userData/deleteUserData';
import { SPACING } from '../../../../theme/metrics';
import { SettingsRow } from './SettingsRow';

export function DeleteRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const relaunch = useRelaunch();
  const [status, setStatus] = useState<'closed' | 'confirming' | 'deleting' | 'failed'>('closed');

  function confirmDeletion(): void {
    setStatus('deleting');
    dispatch(deleteUserData()).then(relaunch, () => setStatus('failed'));
  }

  function cancelDeletion(): void {
    if (status === 'confirming') setStatus('closed');
    // A failed deletion may have closed the repository, which only a relaunch reopens.
    if (status === 'failed') relaunch();
  }

  return (
    <>
      <SettingsRow
        icon={Trash}
        tone="error"
        title={t('deletion.title')}
        onPress={() => setStatus('confirming')}
      />
      {status !== 'closed' && (
        <Dialog
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          // The delete button scrolls with the warnings, so a small screen shows them before it.
          details={
            <Column gap="md" style={{ marginTop: SPACING.xs }}>
              <Notice icon={CreditCard} tone="warning" message={t('deletion.subscriptionNote')} />
              <AppText variant="chip" weight="regular" color="textSecondary">
                {t('deletion.retentionNote')}
              </AppText>
              {status === 'failed' && (
                <Notice icon={CircleAlert} tone="error" message={t('deletion.failedMessage')} />
              )}
              <Button
                label={t('deletion.confirm')}
                variant="danger"
                isLoading={status === 'deleting'}
                onPress={confirmDeletion}
              />
            </Column>
          }
          onCancel={cancelDeletion}
        >
          <Button
            label={t('common.cancel')}
            variant="subtle"
            isDisabled={status === 'deleting'}
            onPress={cancelDeletion}
          />
        </Dialog>
      )}
    </>
  );
}
