import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { GUTTER, SPACING } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Stack';
import { SearchField } from '../molecules/SearchField';
import { Screen, useBottomClearance } from './Screen';

interface SearchScreenProps extends ComponentProps<typeof SearchField> {
  title: string;
  /** They scroll themselves: use `SearchScrollView`, or `useSearchScrollProps` on a list. */
  children: ReactNode;
}

/** A tab's screen whose title and search field stay in place above its content. */
export function SearchScreen({ title, children, ...fieldProps }: SearchScreenProps): ReactElement {
  return (
    <Screen
      isScrollable={false}
      header={
        <Column gap="md" style={styles.header}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <SearchField {...fieldProps} />
        </Column>
      }
    >
      {children}
    </Screen>
  );
}

/** A result opens on the first tap while the keyboard is up, and a drag dismisses the keyboard. */
export function useSearchScrollProps(): ScrollViewProps {
  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: [styles.content, { paddingBottom: useBottomClearance() }],
  };
}

export function SearchScrollView({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView {...useSearchScrollProps()}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
