import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** Reports by what factor each move of a pinch spread the fingers. */
export function PinchArea({ onPinch }: { onPinch(factor: number): void }) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => onPinch(event.scaleChange));
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
