import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { DirectionView } from '../atoms/DirectionView';
import { FigureView } from './FigureView';

const MAX_ZOOM = 3;

interface ZoomViewportProps {
  reference: string;
  moduleId: string;
}

/** Fills its parent with a figure that can be pinched, double-tapped and panned. */
export function ZoomViewport({ reference, moduleId }: ZoomViewportProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <DirectionView
      direction="ltr"
      style={styles.viewport}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <ResumableZoom maxScale={MAX_ZOOM} extendGestures>
        <View style={{ width }}>
          <FigureView reference={reference} moduleId={moduleId} />
        </View>
      </ResumableZoom>
    </DirectionView>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
