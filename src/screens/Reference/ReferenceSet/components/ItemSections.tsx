import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Panel } from '../../../../components/atoms/Panel';
import { Column } from '../../../../components/atoms/Stack';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { StudyText } from '../../../../components/molecules/StudyText';
import { groupByCategory } from '../../../../domain/reference/groupByCategory';
import type { SetItem } from '../../../../domain/reference/setItems';
import { SPACING } from '../../../../theme/metrics';
import { EnglishRow } from '../../components/EnglishRow';
import { FigureFrame } from '../../components/FigureFrame';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useOpenSetItem } from '../../hooks/useOpenSetItem';

interface ItemPreview {
  title: string;
  subtitle: string;
  picture: ReactNode;
}

interface ItemsProps<T extends SetItem> {
  items: T[];
  getPreview: (item: T) => ItemPreview;
}

function ItemRows<T extends SetItem>({ items, getPreview }: ItemsProps<T>): ReactElement {
  const openItem = useOpenSetItem();
  return (
    <ListPanel>
      {items.map((item) => {
        const { title, subtitle, picture } = getPreview(item);
        return (
          <EnglishRow
            key={item.id}
            title={title}
            subtitle={subtitle}
            leading={<FigureFrame isThumbnail>{picture}</FigureFrame>}
            onPress={() => openItem(item)}
          />
        );
      })}
    </ListPanel>
  );
}

export function ItemTiles<T extends SetItem>({ items, getPreview }: ItemsProps<T>): ReactElement {
  const openItem = useOpenSetItem();
  if (useIsCompactLayout()) return <ItemRows items={items} getPreview={getPreview} />;
  return (
    <DirectionView direction="ltr" style={styles.grid}>
      {items.map((item) => {
        const { title, subtitle, picture } = getPreview(item);
        return (
          <View key={item.id} style={styles.cell}>
            <Panel onPress={() => openItem(item)} style={styles.tile}>
              <View aria-hidden>{picture}</View>
              <Column style={styles.caption}>
                <StudyText variant="label">{title}</StudyText>
                <StudyText variant="caption" color="textSecondary">
                  {subtitle}
                </StudyText>
              </Column>
            </Panel>
          </View>
        );
      })}
    </DirectionView>
  );
}

/** Lists `items` with a picture each, under a heading per category when there are several. */
export function ItemSections<T extends SetItem>({
  items,
  getPreview,
  layout,
}: ItemsProps<T> & { layout: 'rows' | 'tiles' }): ReactElement {
  const Items = layout === 'rows' ? ItemRows : ItemTiles;
  const groups = groupByCategory(items);
  return (
    <>
      {groups.map((group) => (
        <Fragment key={group.category}>
          {groups.length > 1 && (
            <StudyText role="heading" variant="heading" style={styles.heading}>
              {group.category}
            </StudyText>
          )}
          <Items items={group.items} getPreview={getPreview} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { width: '50%', padding: SPACING.md / 2 },
  tile: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  caption: { padding: SPACING.md },
});
