import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from '../components/organisms/ToastProvider';

/** Returns a function that opens a URL outside the app, and shows a toast if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (url) => void Linking.openURL(url).catch(() => showToast(t('legal.openFailed')));
}
