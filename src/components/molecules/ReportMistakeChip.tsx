import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../atoms/Chip';
import { useShowToast } from '../organisms/ToastProvider';

interface ReportMistakeChipProps {
  /** The id of a card, question or lesson. */
  itemId: string;
  text: string;
}

/** Opens the share sheet with the item's id and text. */
export function ReportMistakeChip({ itemId, text }: ReportMistakeChipProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();

  function shareItem(): void {
    sharing
      .shareText(`${t('mistake.message', { itemId })}\n\n${text}`)
      .catch(() => showToast(t('mistake.shareFailed')));
  }

  return <Chip icon={MessageSquareWarning} label={t('mistake.report')} onPress={shareItem} />;
}
