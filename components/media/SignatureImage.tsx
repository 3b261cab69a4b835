import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, signatureColors, sizes } from '@/constants/theme';
import { MediaImage } from './MediaImage';

export function SignatureImage({ url }: { url: string }): ReactNode {
  return (
    <View style={styles.paper}>
      <MediaImage url={url} label="Signature" fit="contain" />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: 2 * sizes.thumbnail,
    height: sizes.mainAction,
    borderRadius: radius.control,
    backgroundColor: signatureColors.paper,
  },
});
