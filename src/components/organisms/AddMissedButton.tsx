import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardRef } from '../../domain/flashcards/cardState';
import { forceCardsDue } from '../../store/cards/thunks';
import { useAppDispatch } from '../../store/hooks';
import { Button, type ButtonVariant } from '../atoms/Button';

interface AddMissedButtonProps {
  cards: CardRef[];
  variant?: ButtonVariant;
}

/** Makes `cards` due now, then shows how many that was. */
export function AddMissedButton({ cards, variant }: AddMissedButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [addedCount, setAddedCount] = useState<number | null>(null);
  const isAdded = addedCount !== null;
  return (
    <Button
      label={isAdded ? t('cards.addedMissed', { count: addedCount }) : t('cards.addMissed')}
      icon={isAdded ? Check : undefined}
      variant={variant}
      isDisabled={isAdded}
      onPress={() => setAddedCount(dispatch(forceCardsDue(cards)))}
    />
  );
}
