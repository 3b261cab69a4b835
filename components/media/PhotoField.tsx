import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { FocusTarget, type FocusTargetRef } from '@/components/ui/ScrollArea';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radius, sizes, spacing } from '@/constants/theme';
import { usePhotoCapture } from '@/hooks/media/usePhotoCapture';
import { useServices } from '@/hooks/useRuntime';
import { createStylesHook } from '@/hooks/useTheme';
import { MAX_PROOF_PHOTOS } from '@/server/src/domain/limits';
import { PhotoGrid } from './PhotoGrid';

interface PhotoFieldProps {
  ref?: FocusTargetRef;
  /** Identifies the field across a restart; see usePhotoCapture. */
  targetKey: string;
  prompt: string;
  urls: string[];
  onChange: (urls: string[]) => void;
  maxCount?: number;
  error?: string;
}

export function PhotoField({
  ref,
  targetKey,
  prompt,
  urls,
  onChange,
  maxCount = MAX_PROOF_PHOTOS,
  error,
}: PhotoFieldProps): ReactNode {
  const styles = useStyles();
  const { lifecycle } = useServices();
  const { takePhoto, isPermissionDenied } = usePhotoCapture(targetKey, (url) =>
    onChange([...urls, url]),
  );
  const isEmpty = urls.length === 0;
  const color = error ? 'dangerText' : 'primaryText';

  return (
    <Column>
      <FocusTarget ref={ref}>
        <PhotoGrid
          label="Photo"
          urls={urls}
          onRemove={(removedUrl) => onChange(urls.filter((url) => url !== removedUrl))}
        >
          {urls.length < maxCount && (
            <Touchable
              aria-label={isEmpty ? prompt : 'Add another photo'}
              onPress={() => takePhoto()}
              style={[
                styles.addButton,
                isEmpty && styles.fullWidth,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Icon name={isEmpty ? 'camera-outline' : 'add'} size="lg" color={color} />
              {isEmpty && (
                <Text variant="item" color={color} style={styles.prompt}>
                  {prompt}
                </Text>
              )}
            </Touchable>
          )}
        </PhotoGrid>
        <FieldError message={error} />
      </FocusTarget>
      {isPermissionDenied && (
        <>
          <Banner
            tone="warning"
            icon="camera-outline"
            title="Camera access is off"
            message="Tareline needs the camera for dockets and proof. Allow it in your phone's settings."
          />
          <Button
            size="compact"
            variant="outline"
            label="Open Settings"
            onPress={() => void lifecycle.openSystemSettings()}
          />
        </>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    addButton: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minWidth: sizes.thumbnail,
      minHeight: sizes.thumbnail,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
    },
    fullWidth: { flex: 1, paddingHorizontal: spacing.md },
    invalid: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
    prompt: { flexShrink: 1 },
  }),
);
