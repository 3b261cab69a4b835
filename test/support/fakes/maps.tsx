import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

/** Like the native view, it crashes without a key, and raises no event when tiles fail. */
export function createFakeMaps({ hasApiKey = true, loadsTiles = true } = {}) {
  function FakeMapView({ onLoaded, children }) {
    useEffect(() => {
      if (loadsTiles) onLoaded();
    }, [onLoaded]);
    if (!hasApiKey) throw new Error('MapView was mounted without an API key');
    return <View testID="map">{children}</View>;
  }

  const FakeMapMarker = jest.fn(({ label, onPress }) => (
    <Pressable role="button" aria-label={label} onPress={onPress} />
  ));

  return { hasApiKey, MapView: FakeMapView, MapMarker: FakeMapMarker };
}
