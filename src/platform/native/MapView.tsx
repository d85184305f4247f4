import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import NativeMapView, { Marker, type LatLng, type Region } from 'react-native-maps';

import { OwnPositionMarker, PinMarker } from '../mapMarkers';
import type { MapRegion, MapViewProps } from '../platformAdapters';
import type { Coordinates } from '../serviceAdapters';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lonDelta };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lon: longitude, latDelta: latitudeDelta, lonDelta: longitudeDelta };
}

export function MapView({ ref, isInteractive = true, ...props }: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const colorScheme = useColorScheme();

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => mapRef.current?.animateToRegion(toNativeRegion(region)),
  }));

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(props.initialRegion)}
      userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // A region describes only a north-up, flat viewport.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => props.onRegionChange?.(toMapRegion(region))}
      onPress={({ nativeEvent }) => {
        // A press on a marker also reaches the map.
        if (nativeEvent.action !== 'marker-press') props.onBackgroundPress?.();
      }}
    >
      {props.ownPosition && (
        <Marker coordinate={toLatLng(props.ownPosition)} anchor={CENTER_ANCHOR}>
          <OwnPositionMarker />
        </Marker>
      )}
      {props.pins.map((pin) => {
        const isSelected = pin.id === props.selectedPinId;
        return (
          <Marker
            // Android draws a marker into a bitmap, so a change of appearance remounts it.
            key={`${pin.id}:${pin.tone}:${pin.clusterCount}:${isSelected}`}
            coordinate={toLatLng(pin)}
            anchor={CENTER_ANCHOR}
            zIndex={isSelected ? 2 : 1}
            accessibilityRole="button"
            accessibilityLabel={pin.accessibilityLabel}
            onPress={() => props.onPinPress?.(pin.id)}
          >
            <PinMarker pin={pin} isSelected={isSelected} />
          </Marker>
        );
      })}
    </NativeMapView>
  );
}
