import Constants from 'expo-constants';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Coordinates } from '@/server/src/domain/geofence';
import type { MapBounds } from '@/utils/mapBounds';

export interface MapViewProps {
  /** Kept in view until the user moves the map. */
  bounds: MapBounds;
  /** The space between `bounds` and each edge of the view. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** False leaves drags to the enclosing list. Markers can be pressed either way. */
  isInteractive: boolean;
  isDark: boolean;
  /** Called when the tiles have been drawn. A failure raises no event. */
  onLoaded: () => void;
  children: ReactNode;
}

export interface MapMarkerProps extends Coordinates {
  label: string;
  onPress: () => void;
  /** Drawn once. Change the marker's `key` to draw it again. */
  children: ReactNode;
}

export interface Maps {
  /** Without an API key, mounting `MapView` crashes the app. */
  hasApiKey: boolean;
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
}

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function GoogleMapView({
  bounds,
  padding,
  isInteractive,
  isDark,
  onLoaded,
  children,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const { south, west, north, east } = bounds;

  useEffect(() => {
    if (!isLoaded || hasUserMoved) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    mapRef.current?.fitToCoordinates(corners, { edgePadding: padding });
  }, [isLoaded, hasUserMoved, south, west, north, east, padding]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => {
        setIsLoaded(true);
        onLoaded();
      }}
      onRegionChangeComplete={(_region, { isGesture }) => {
        if (isGesture) setHasUserMoved(true);
      }}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </NativeMapView>
  );
}

function GoogleMapMarker({ lat, lng, label, onPress, children }: MapMarkerProps): ReactNode {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE_ANCHOR}
      // Tracking rasterises every marker continuously.
      tracksViewChanges={false}
      onPress={() => onPress()}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

const apiKeyFlags = Constants.expoConfig?.extra?.hasGoogleMapsKey as
  Record<string, boolean> | undefined;

export const googleMaps: Maps = {
  hasApiKey: apiKeyFlags?.[Platform.OS] === true,
  MapView: GoogleMapView,
  MapMarker: GoogleMapMarker,
};
