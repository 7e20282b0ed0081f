import type { ReactElement } from 'react';
import { CloudFigure } from '../../../../components/figures/Cloud';
import { listCloudGenera } from '../../../../content/referenceSets';
import { ItemSections } from './ItemSections';

export function CloudList(): ReactElement {
  return (
    <ItemSections
      layout="tiles"
      items={listCloudGenera()}
      getPreview={(genus) => ({
        title: genus.name,
        subtitle: `${genus.abbreviation} · ${genus.summary}`,
        picture: <CloudFigure genus={genus} />,
      })}
    />
  );
}
