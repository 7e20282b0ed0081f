import type { ReactElement } from 'react';
import { CloudFigure } from '../../../../components/figures/Cloud';
import { listCloudGenera } from '../../../../content/referenceSets';
import { ItemTiles } from './ItemSections';

export function CloudList(): ReactElement {
  return (
    <ItemTiles
      items={listCloudGenera()}
      getPreview={(genus) => ({
        title: genus.name,
        subtitle: `${genus.category} · ${genus.summary}`,
        picture: <CloudFigure genus={genus} />,
      })}
    />
  );
}
