import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { BuoyDayFigure } from '../../../../components/figures/Buoy';
import { CloudFigure } from '../../../../components/figures/Cloud';
import { HoistFigure } from '../../../../components/figures/Flags';
import { LightsFigure } from '../../../../components/figures/Lights';
import { SeaFigure } from '../../../../components/figures/Sea';
import { SignalPattern } from '../../../../components/figures/Signal/SignalPattern';
import {
  listBeaufortSteps,
  listBuoyMarks,
  listCloudGenera,
  listCodeFlags,
  listCodeGroups,
  listDouglasSteps,
  listLightsConfigurations,
  listSignals,
  listVhfChannels,
} from '../../../../content/referenceSets';
import type { IllustratedSet, ScaleStep, SetItem } from '../../../../domain/reference/setItems';
import { BRAND_COLORS } from '../../../../theme/colors';
import { LightsThumbnail } from '../../components/LightsThumbnail';

const SIZE = { width: 280, height: 210 };
const ASPECT_RATIO = SIZE.width / SIZE.height;

function drawEntry<T extends SetItem>(
  items: T[],
  entryId: string,
  drawItem: (item: T) => ReactNode,
): ReactNode {
  const item = items.find((candidate) => candidate.entryId === entryId);
  return item && drawItem(item);
}

function drawSea({ surface }: ScaleStep): ReactNode {
  return (
    <View style={styles.wideFigure}>
      <SeaFigure surface={surface} />
    </View>
  );
}

const DRAW_BY_SET: Record<IllustratedSet, (entryId: string, isLarge: boolean) => ReactNode> = {
  lights: (entryId, isLarge) =>
    drawEntry(listLightsConfigurations(), entryId, (configuration) =>
      isLarge ? (
        <LightsFigure configuration={configuration} aspect="starboard" period="night" isAtlas />
      ) : (
        <LightsThumbnail configuration={configuration} aspect="ahead" aspectRatio={ASPECT_RATIO} />
      ),
    ),
  buoyage: (entryId) =>
    drawEntry(listBuoyMarks(), entryId, (mark) => <BuoyDayFigure mark={mark} size={SIZE} />),
  sound: (entryId) =>
    drawEntry(listSignals(), entryId, (signal) => <SignalPattern signal={signal} />),
  code: (entryId) =>
    drawEntry(listCodeFlags(), entryId, ({ id }) => <HoistFigure flagIds={[id]} size={SIZE} />) ??
    drawEntry(listCodeGroups(), entryId, ({ flagIds }) => (
      <HoistFigure flagIds={flagIds} size={SIZE} />
    )),
  vhf: (entryId, isLarge) =>
    drawEntry(listVhfChannels(), entryId, ({ id }) => (
      <AppText
        variant="numeral"
        color="accent"
        isEnglish
        allowFontScaling={false}
        style={isLarge && styles.largeChannel}
      >
        {id}
      </AppText>
    )),
  beaufort: (entryId) => drawEntry(listBeaufortSteps(), entryId, drawSea),
  douglas: (entryId) => drawEntry(listDouglasSteps(), entryId, drawSea),
  cloud: (entryId) =>
    drawEntry(listCloudGenera(), entryId, (genus) => (
      <View style={styles.wideFigure}>
        <CloudFigure genus={genus} />
      </View>
    )),
};

interface EntryPictureProps {
  set: IllustratedSet;
  entryId: string;
  isLarge?: boolean;
}

/** A decorative picture of an entry, cropped to 4:3. It is not redrawn while the user types. */
export const EntryPicture = memo(function EntryPicture({
  set,
  entryId,
  isLarge = false,
}: EntryPictureProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {DRAW_BY_SET[set](entryId, isLarge)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: BRAND_COLORS.midnight,
  },
  center: { alignItems: 'center', justifyContent: 'center' },
  wideFigure: { width: '132%' },
  largeChannel: { fontSize: 64, lineHeight: 76 },
});
