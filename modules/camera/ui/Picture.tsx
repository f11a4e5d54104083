import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { Photo } from '../logic/photo';
import { t } from '../strings';

export interface PictureProps {
  photo: Photo;
  /** Points on the screen for each pixel of the photo. */
  scale: number;
}

export function Picture({ photo }: PictureProps) {
  return (
    <Image
      source={photo.uri}
      alt={t('photo')}
      accessibilityLabel={t('photo')}
      contentFit="fill"
      cachePolicy="none"
      allowDownscaling={false}
      draggable={false}
      style={StyleSheet.absoluteFill}
      testID="photo"
    />
  );
}
