import { clamp } from 'es-toolkit/math/clamp';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { OwnPositionMarker, PinMarker } from '../../../src/platform/mapMarkers';
import type { MapRegion, MapViewProps } from '../../../src/platform/platformAdapters';
import { MapBackground } from './MapBackground';
import { createMapProjection, type Size } from './mapProjection';

const REGION_CHANGE_DELAY_MS = 150;
const MIN_LAT_DELTA = 0.0001;
const MAX_LAT_DELTA = 40;

export function MapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that is covered by another one reports a size of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  ref,
  size,
  isInteractive = true,
  ...props
}: MapViewProps & { size: Size }): ReactElement {
  const [region, setRegion] = useState(props.initialRegion);
  const hasDraggedRef = useRef(false);
  const projection = useMemo(() => createMapProjection(region, size), [region, size]);
  const { visibleRegion, projectPoint } = projection;

  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }));

  const reportRegion = useEffectEvent((newRegion: MapRegion) => props.onRegionChange?.(newRegion));
  useEffect(() => {
    const timeout = setTimeout(() => reportRegion(visibleRegion), REGION_CHANGE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [visibleRegion]);

  function panMap({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons !== 1) return;
    hasDraggedRef.current = true;
    setRegion((current) => ({
      ...current,
      lat: clamp(current.lat + (movementY / size.height) * visibleRegion.latDelta, -80, 80),
      lon: current.lon - (movementX / size.width) * visibleRegion.lonDelta,
    }));
  }

  function scaleRegion(factor: number): void {
    setRegion((current) => {
      const latDelta = clamp(current.latDelta * factor, MIN_LAT_DELTA, MAX_LAT_DELTA);
      return { ...current, latDelta, lonDelta: (current.lonDelta * latDelta) / current.latDelta };
    });
  }

  return (
    <div
      className="preview-fill preview-map"
      data-testid="map"
      data-interactive={isInteractive}
      onWheel={({ deltaY }) => scaleRegion(2 ** (deltaY / 400))}
    >
      <div
        className="preview-fill"
        onPointerDown={() => (hasDraggedRef.current = false)}
        onPointerMove={panMap}
        onClick={() => !hasDraggedRef.current && props.onBackgroundPress?.()}
      >
        <MapBackground projection={projection} />
      </div>
      {props.ownPosition && (
        <div
          className="preview-map-marker"
          data-testid="own-position"
          style={projectPoint(props.ownPosition)}
        >
          <OwnPositionMarker />
        </div>
      )}
      {props.pins.map((pin) => (
        <button
          key={pin.id}
          className="preview-map-marker"
          style={projectPoint(pin)}
          aria-label={pin.accessibilityLabel}
          aria-pressed={pin.id === props.selectedPinId}
          onClick={() => props.onPinPress?.(pin.id)}
        >
          <PinMarker pin={pin} isSelected={pin.id === props.selectedPinId} />
        </button>
      ))}
      {isInteractive && (
        <div className="preview-map-zoom">
          <button aria-label="Zoom in" onClick={() => scaleRegion(0.5)}>
            +
          </button>
          <button aria-label="Zoom out" onClick={() => scaleRegion(2)}>
            −
          </button>
        </div>
      )}
    </div>
  );
}
