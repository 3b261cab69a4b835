import type { Coordinates } from '@/server/src/domain/geofence';
import type { MapMarkerProps, Maps, MapViewProps } from '@/services/device/MapView';
import { createContext, use, useId, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { MapBackdrop } from './MapBackdrop';

type Projection = (point: Coordinates) => { left: number; top: number };

const ProjectionContext = createContext<Projection | null>(null);

/** An equirectangular projection that centres `bounds` inside the padding. */
function createProjection({ bounds, padding }: MapViewProps, layout: LayoutRectangle): Projection {
  const { south, west, north, east } = bounds;
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const width = layout.width - padding.left - padding.right;
  const height = layout.height - padding.top - padding.bottom;
  const longitudeRatio = Math.cos((centre.lat * Math.PI) / 180);
  const scale = Math.min(width / ((east - west) * longitudeRatio), height / (north - south));
  return ({ lat, lng }) => ({
    left: padding.left + width / 2 + (lng - centre.lng) * longitudeRatio * scale,
    top: padding.top + height / 2 - (lat - centre.lat) * scale,
  });
}

function BrowserMapView(props: MapViewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => {
        setLayout(event.nativeEvent.layout);
        props.onLoaded();
      }}
    >
      <MapBackdrop id={useId()} isDark={props.isDark} />
      <ProjectionContext value={layout && createProjection(props, layout)}>
        {props.children}
      </ProjectionContext>
    </View>
  );
}

function BrowserMapMarker({ lat, lng, label, onPress, children }: MapMarkerProps): ReactNode {
  const projectPoint = use(ProjectionContext);
  if (!projectPoint) return null;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.marker, projectPoint({ lat, lng })]}
    >
      {children}
    </Pressable>
  );
}

/** Plots the markers to scale over a drawing. It neither pans nor zooms. */
export const browserMaps: Maps = {
  hasApiKey: true,
  MapView: BrowserMapView,
  MapMarker: BrowserMapMarker,
};

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
