import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TRANSITION_MS } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useOverlayState } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import { HardwareScannerHost } from '../scan/HardwareScannerHost';
import { Toast, useToastLifecycle } from './Toast';

/**
 * The app's only native modal, because presenting two at once freezes iOS. Every open sheet is
 * mounted inside it, so a covered sheet keeps its input until the one above it closes.
 */
export function ModalHost(): ReactElement {
  const layers = useOverlayState((state) => state.layers);
  const exitingLayer = useOverlayState((state) => state.exitingLayer);
  const clearExitingLayer = useOverlayState((state) => state.clearExitingLayer);
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = useBreakpoint() === 'compact';
  // react-native-animatable replaces a duration of 0 with its default of 1000 ms.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_MS;
  const topLayer = layers.at(-1);
  const isOpen = topLayer !== undefined;
  const mountedLayers = exitingLayer ? [exitingLayer] : layers;
  const dismissTopLayer = (): void => topLayer?.onDismiss?.();
  useToastLifecycle();

  // The library's backdrop is an unlabeled stop for Tab and for screen readers.
  const backdrop = (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={dismissTopLayer}
      style={[styles.container, { backgroundColor: colors.backdrop }]}
    />
  );

  return (
    <>
      {!isOpen && <Toast position="bottom" />}
      {!isOpen && <HardwareScannerHost layerId={null} />}
      <Modal
        isVisible={isOpen}
        animationIn={isCompact ? 'slideInUp' : 'fadeIn'}
        animationOut={isCompact ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        customBackdrop={backdrop}
        backdropOpacity={0.6}
        deviceWidth={width}
        deviceHeight={height + insets.top + insets.bottom}
        statusBarTranslucent
        onBackButtonPress={dismissTopLayer}
        onModalHide={clearExitingLayer}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
        >
          {mountedLayers.map((layer) => (
            <View
              key={layer.id}
              aria-hidden={layer !== topLayer}
              style={[
                styles.layer,
                !isCompact && styles.centered,
                layer !== mountedLayers.at(-1) && styles.covered,
                !isOpen && styles.exiting,
              ]}
            >
              {layer.content}
            </View>
          ))}
        </KeyboardAvoidingView>
        {isOpen && <Toast position="top" />}
        {isOpen && <HardwareScannerHost layerId={topLayer.id} />}
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1 },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', paddingBottom: spacing.lg },
  covered: { display: 'none' },
  exiting: { pointerEvents: 'none' },
});
