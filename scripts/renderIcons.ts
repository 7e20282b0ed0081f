import { Resvg } from '@resvg/resvg-js';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

type Layer = 'background' | 'vessel' | 'monochrome';

interface IconStyle {
  layers: Layer[];
  viewBox: string;
  /** The radius of the mask's corners, in view box units. Without it there is no mask. */
  cornerRadius?: number;
}

const FULL_VIEW_BOX = '0 0 1024 1024';
/** Android shows the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';
const STATUS_BAR_VIEW_BOX = '152 134 720 720';

const STORE_ICON: IconStyle = { layers: ['background', 'vessel'], viewBox: FULL_VIEW_BOX };
const APP_STORE_ICON_PATH = 'ios/Masthead/Images.xcassets/AppIcon.appiconset/AppIcon.png';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ICONS: { resource: string; sizeDp: number; style: IconStyle }[] = [
  { resource: 'mipmap/ic_launcher', sizeDp: 48, style: { ...STORE_ICON, cornerRadius: 230 } },
  ...(['background', 'vessel', 'monochrome'] as const).map((layer) => ({
    resource: `mipmap/ic_launcher_${layer}`,
    sizeDp: 108,
    style: { layers: [layer], viewBox: ADAPTIVE_VIEW_BOX },
  })),
  {
    resource: 'drawable/ic_notification',
    sizeDp: 24,
    style: { layers: ['monochrome'], viewBox: STATUS_BAR_VIEW_BOX },
  },
];

function readLayerContent(layer: Layer): string {
  return readFileSync(`assets/icon/${layer}.svg`, 'utf8').replace(/<\/?svg[^>]*>/g, '');
}

function writeIcon(outputPath: string, sizePx: number, style: IconStyle): void {
  const { layers, viewBox, cornerRadius } = style;
  const content = layers.map(readLayerContent).join('');
  const maskedContent =
    cornerRadius === undefined
      ? content
      : `<clipPath id="mask"><rect width="1024" height="1024" rx="${cornerRadius}"/></clipPath>
         <g clip-path="url(#mask)">${content}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${maskedContent}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderer.render().asPng());
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { resource, sizeDp, style } of ANDROID_ICONS) {
    const resourcePath = resource.replace('/', `-${density}/`);
    writeIcon(`android/app/src/main/res/${resourcePath}.png`, sizeDp * scale, style);
  }
}
writeIcon('assets/icon/play-store.png', 512, STORE_ICON);
writeIcon(APP_STORE_ICON_PATH, 1024, STORE_ICON);
// App Store Connect rejects an icon that has an alpha channel, and resvg always writes one.
execFileSync('mogrify', ['-alpha', 'off', '-strip', APP_STORE_ICON_PATH]);
