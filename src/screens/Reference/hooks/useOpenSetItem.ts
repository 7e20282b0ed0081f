import { StackActions, useNavigation } from '@react-navigation/native';
import type { SetItem } from '../../../domain/reference/setItems';

/** Returns a function that opens an item on top of this screen, even from another entry. */
export function useOpenSetItem(): (item: SetItem) => void {
  const navigation = useNavigation();
  return ({ entryId }) => navigation.dispatch(StackActions.push('ReferenceEntry', { entryId }));
}
