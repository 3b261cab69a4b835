import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useMediaUri } from '@/hooks/media/useMediaUri';

interface MediaImageProps {
  url: string;
  label: string;
  fit?: ImageContentFit;
}

/** Fills its parent with a photo or signature. */
export function MediaImage({ url, label, fit = 'cover' }: MediaImageProps): ReactNode {
  const { data: uri, isError } = useMediaUri(url);
  if (!uri) {
    return (
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon
          name={isError ? 'cloud-offline-outline' : 'image-outline'}
          size="lg"
          color="controlBorder"
        />
      </Column>
    );
  }
  // The media store is the only disk cache, so that sign-out removes every copy.
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri }}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
