import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../../components/organisms/ToastProvider';
import { useAppDispatch } from '../../../../store/hooks';
import { exportProgress } from '../../../../store/userData/exportProgress';
import { SettingsRow } from './SettingsRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isBusy, setIsBusy] = useState(false);

  function startExport(): void {
    setIsBusy(true);
    dispatch(exportProgress())
      .catch(() => showToast(t('transfer.exportFailed')))
      .finally(() => setIsBusy(false));
  }

  return (
    <SettingsRow
      icon={Upload}
      tone="teal"
      title={t('transfer.export')}
      subtitle={t('transfer.exportHint')}
      isBusy={isBusy}
      onPress={startExport}
    />
  );
}
