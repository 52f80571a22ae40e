import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MediaImage, type ImageReference } from './media-image';
import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

const DOUBLE_TAP_SCALE = 3;

/** Fills its parent with an image that can be pinched, dragged and double-tapped. */
export function ZoomPane({ label, ...reference }: ImageReference & { label: string }): ReactNode {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart((tap) => {
      const { scale, x, y } =
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, tap, viewport.get());
      zoom.set(withTiming({ scale, x, y }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent: { layout } }) => viewport.set({ width: layout.width, height: layout.height })}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <MediaImage
            {...reference}
            variant="full"
            contentFit="contain"
            allowDownscaling={false}
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
