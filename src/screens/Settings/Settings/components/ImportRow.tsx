import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { Dialog } from '../../../../components/organisms/Dialog';
import { MAX_IMPORT_MEGABYTES } from '../../../../domain/progress/progressExport';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useRelaunch } from '../../../../shell/RelaunchContext';
import { useImportFlow, type ImportFlow } from '../hooks/useImportFlow';
import { ImportComparison } from './ImportComparison';
import { SettingsRow } from './SettingsRow';

/** Each branch returns the same element type, so one native modal stays open through the flow. */
function ImportDialog({
  result,
  isBusy,
  confirmImport,
  dismissResult,
}: ImportFlow): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const relaunch = useRelaunch();

  switch (result?.status) {
    case 'parsed':
      return (
        <Dialog
          title={t('transfer.previewTitle')}
          message={t('transfer.previewMessage', {
            date: formatDate(result.progress.exportedAt, 'date'),
          })}
          details={
            <>
              <ImportComparison progress={result.progress} />
              <Button
                label={t('transfer.confirm')}
                variant="strong"
                isLoading={isBusy}
                onPress={() => confirmImport(result.progress)}
              />
            </>
          }
          onCancel={dismissResult}
        >
          <Button
            label={t('common.cancel')}
            variant="subtle"
            isDisabled={isBusy}
            onPress={dismissResult}
          />
        </Dialog>
      );
    case 'refused':
      return (
        <Dialog
          title={t('transfer.refusedTitle')}
          message={t(`transfer.refusals.${result.cause}`, {
            field: result.field,
            limit: MAX_IMPORT_MEGABYTES,
          })}
          onCancel={dismissResult}
        >
          <Button label={t('common.ok')} onPress={dismissResult} />
        </Dialog>
      );
    case 'imported':
      return (
        <Dialog
          title={t('transfer.importedTitle')}
          message={t('transfer.importedMessage')}
          onCancel={relaunch}
        >
          <Button label={t('common.continue')} onPress={relaunch} />
        </Dialog>
      );
    default:
      return null;
  }
}

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow();
  return (
    <>
      <SettingsRow
        icon={Download}
        tone="info"
        title={t('transfer.import')}
        subtitle={t('transfer.importHint')}
        isBusy={flow.isBusy}
        onPress={flow.pickFile}
      />
      <ImportDialog {...flow} />
    </>
  );
}
