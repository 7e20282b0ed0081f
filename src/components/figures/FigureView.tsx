import type { ReactElement } from 'react';
import { getById } from '../../content/getById';
import {
  listBuoyMarks,
  listCloudGenera,
  listCodeFlags,
  listLightsConfigurations,
} from '../../content/referenceSets';
import { parseFigure } from '../../domain/figures/parseFigure';
import type { FigureReference } from '../../domain/syllabus/types';
import { BuoyDayFigure, BuoyNightFigure } from './Buoy';
import { CloudFigure } from './Cloud';
import { DiagramView } from './Diagram';
import { HoistFigure } from './Flags';
import { LightsFigure } from './Lights';

interface FigureViewProps {
  reference: FigureReference;
  /** The module that holds the diagram, when `reference` names one. */
  moduleId: string;
}

function describeHoist(flagIds: string[]): string {
  const appearances = flagIds.map((flagId) => getById(listCodeFlags(), flagId).appearance);
  return `On a halyard: ${appearances.join('; below that, ').toLowerCase()}.`;
}

/** Draws any figure at full width. Neither the picture nor its description names the subject. */
export function FigureView({ reference, moduleId }: FigureViewProps): ReactElement {
  const figure = parseFigure(reference);
  if (!figure) throw new Error(`Invalid figure reference "${reference}"`);

  switch (figure.kind) {
    case 'diagram':
      return <DiagramView moduleId={moduleId} diagramId={figure.diagramId} />;
    case 'lights': {
      const configuration = getById(listLightsConfigurations(), figure.configurationId);
      return (
        <LightsFigure configuration={configuration} aspect={figure.aspect} period={figure.period} />
      );
    }
    case 'buoy': {
      const mark = getById(listBuoyMarks(), figure.markId);
      return figure.period === 'day' ? (
        <BuoyDayFigure mark={mark} />
      ) : (
        <BuoyNightFigure key={mark.id} rhythm={mark.rhythms[0]} />
      );
    }
    case 'flags':
      return <HoistFigure flagIds={figure.flagIds} description={describeHoist(figure.flagIds)} />;
    case 'cloud':
      return <CloudFigure genus={getById(listCloudGenera(), figure.cloudId)} />;
  }
}
