import { useMemo, type ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import { getDiagram } from '../../../content/moduleContent';
import { useSvgId } from '../../../hooks/useSvgId';
import { diagramPalettes } from '../../../theme/diagramPalette';
import { FONT_FAMILIES } from '../../../theme/fonts';
import { useTheme } from '../../../theme/theme';
import { DirectionView } from '../../atoms/DirectionView';
import { prefixSvgIds, prepareDiagramSvg } from './prepareDiagramSvg';

/** Selects a font family per label, because each weight is a family of its own. */
function applyFonts(svg: string): string {
  return svg
    .replace('<g font-size', `<g font-family="${FONT_FAMILIES.regular}" font-size`)
    .replace(/font-weight="(bold|[6-9]00)"/g, `font-family="${FONT_FAMILIES.bold}"`);
}

interface DiagramViewProps {
  moduleId: string;
  diagramId: string;
}

export function DiagramView({ moduleId, diagramId }: DiagramViewProps): ReactElement {
  const { svg, description, aspectRatio } = getDiagram(moduleId, diagramId);
  const palette = diagramPalettes[useTheme().isDark ? 'dark' : 'light'];
  const idPrefix = useSvgId();
  const xml = useMemo(
    () => applyFonts(prefixSvgIds(prepareDiagramSvg(svg, palette), idPrefix)),
    [svg, palette, idPrefix],
  );

  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={description}
      style={{ width: '100%', aspectRatio, backgroundColor: palette.paper }}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </DirectionView>
  );
}
