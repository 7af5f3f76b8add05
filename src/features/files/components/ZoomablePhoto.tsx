import { useState, type ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';

const ZOOM_FACTOR = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  isZoomed: boolean;
}

/** Fits the available space, or scrolls in both directions when zoomed. iOS adds pinch zoom. */
export function ZoomablePhoto({ uri, label, isZoomed }: ZoomablePhotoProps): ReactElement {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const scale = isZoomed ? ZOOM_FACTOR : 1;
  const size = { width: viewport.width * scale, height: viewport.height * scale };

  return (
    <View className="flex-1 bg-muted" onLayout={event => setViewport(event.nativeEvent.layout)}>
      <ScrollView
        key={scale}
        maximumZoomScale={ZOOM_FACTOR}
        contentOffset={{ x: 0, y: (size.height - viewport.height) / 2 }}
      >
        <ScrollView horizontal contentOffset={{ x: (size.width - viewport.width) / 2, y: 0 }}>
          <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={size} />
        </ScrollView>
      </ScrollView>
    </View>
  );
}
