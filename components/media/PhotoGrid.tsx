import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGridProps {
  /** Names each photo: a prefix for its number, or a function of its URL. */
  label: string | ((url: string) => string);
  urls: string[];
  onRemove?: (url: string) => void;
  /** Follows the last thumbnail. */
  children?: ReactNode;
}

/** Thumbnails that open full screen. */
export function PhotoGrid({ label, urls, onRemove, children }: PhotoGridProps): ReactNode {
  const styles = useStyles();
  const [openUrl, setOpenUrl] = useState<string | null>(null);
  const getTitle = (url: string): string =>
    typeof label === 'string' ? `${label} ${urls.indexOf(url) + 1}` : label(url);

  return (
    <Row wrap gap="sm">
      {urls.map((url) => (
        <Touchable
          key={url}
          aria-label={`Open ${getTitle(url).toLowerCase()}`}
          onPress={() => setOpenUrl(url)}
          style={styles.thumbnail}
        >
          <MediaImage url={url} label={getTitle(url)} />
        </Touchable>
      ))}
      {children}
      {openUrl !== null && urls.includes(openUrl) && (
        <PhotoViewer
          url={openUrl}
          title={getTitle(openUrl)}
          onClose={() => setOpenUrl(null)}
          onRemove={onRemove && ((): void => onRemove(openUrl))}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    thumbnail: {
      width: sizes.thumbnail,
      height: sizes.thumbnail,
      borderRadius: radius.control,
      backgroundColor: colors.neutralFill,
    },
  }),
);
