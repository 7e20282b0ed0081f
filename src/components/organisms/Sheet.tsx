import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../../theme/metrics';
import { AppThemeContext } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Column, Row } from '../atoms/Stack';

const MAX_HEIGHT_SHARE = 0.85;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

interface SheetProps {
  title: string;
  isTitleEnglish?: boolean;
  /** Called when the user dismisses the sheet. The parent must then unmount it. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. Unmount it before navigating. */
export function Sheet({ title, isTitleEnglish, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  // The sheet renders at the root, outside any navy hero or screen that opened it.
  const { colors } = useContext(AppThemeContext);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet?.dismiss();
      return true;
    });
    return () => backSubscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      // The closing animation outlives an unmounted sheet, and must not close the next one.
      onDismiss={() => sheetRef.current && onClose()}
      backdropComponent={SheetBackdrop}
      maxDynamicContentSize={window.height * MAX_HEIGHT_SHARE}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: RADIUS.hero }}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 40 }}
    >
      <BottomSheetScrollView>
        <Column
          aria-modal
          onAccessibilityEscape={onClose}
          gap="md"
          style={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + SPACING.lg }}
        >
          <Row>
            <AppText
              role="heading"
              variant="heading"
              isEnglish={isTitleEnglish}
              style={{ flex: 1 }}
            >
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
