import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { ModalCard } from '../../../components/common/ModalCard';
import { ThemedText } from '../../../components/common/ThemedText';
import { SPACING } from '../../../theme/tokens';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

function useZoom() {
  const frame = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  const changeZoom = (scaleFactor, changeX, changeY) => {
    'worklet';
    const previous = zoom.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const maxX = ((scale - 1) * frame.get().width) / 2;
    const maxY = ((scale - 1) * frame.get().height) / 2;
    zoom.set({
      scale,
      x: clamp((previous.x * scale) / previous.scale + changeX, -maxX, maxX),
      y: clamp((previous.y * scale) / previous.scale + changeY, -maxY, maxY),
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => changeZoom(event.scaleChange, 0, 0)),
    Gesture.Pan().onChange(event => changeZoom(1, event.changeX, event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => changeZoom(zoom.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, 0, 0)),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture, zoomStyle, measureFrame: event => frame.set(event.nativeEvent.layout) };
}

export function PhotoViewer({ title, imageSource, onClose }) {
  const { t } = useTranslation('review');
  const { gesture, zoomStyle, measureFrame } = useZoom();
  return (
    <ModalCard title={title} onClose={onClose} isFullHeight>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.frame} onLayout={measureFrame}>
            <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
              <Image
                source={imageSource}
                alt={title}
                cachePolicy="memory"
                contentFit="contain"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <ThemedText variant="caption" color="muted" align="center" style={styles.hint}>
        {t('source.zoomHint')}
      </ThemedText>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  hint: { padding: SPACING.md },
});
