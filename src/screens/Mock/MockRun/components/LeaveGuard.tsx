import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { Dialog } from '../../../../components/organisms/Dialog';
import { useAppDispatch } from '../../../../store/hooks';
import { discardMock } from '../../../../store/mocks/slice';

/** Asks whether to keep or discard the paper, however the user tries to leave the screen. */
export function LeaveGuard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));
  if (pendingAction === null) return null;

  const stayOnPaper = (): void => setPendingAction(null);
  const leaveScreen = (): void => {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  };

  return (
    <Dialog title={t('mock.leaveTitle')} message={t('mock.leaveMessage')} onCancel={stayOnPaper}>
      <Button label={t('mock.carryOn')} onPress={stayOnPaper} />
      <Button variant="subtle" label={t('mock.keepAndLeave')} onPress={leaveScreen} />
      <Button
        variant="danger"
        label={t('mock.discard')}
        onPress={() => {
          leaveScreen();
          dispatch(discardMock());
        }}
      />
    </Dialog>
  );
}
