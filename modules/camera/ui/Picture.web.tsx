import { useEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { bitmapOf } from '../data/photo-files.web';
import { t } from '../strings';
import type { PictureProps } from './Picture';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A canvas, because Chromium keeps the decoded pixels of every `img` until memory runs short. */
export function Picture({ photo, scale }: PictureProps) {
  const shown = useRef<HTMLCanvasElement>(null);
  // A canvas shown at under half its size skips pixels, and fine print breaks up.
  const detail = Math.min(1, 2 ** Math.ceil(Math.log2(scale * PixelRatio.get())));
  useEffect(() => {
    const [context, bitmap] = [shown.current?.getContext('bitmaprenderer'), bitmapOf(photo)];
    if (!context || !bitmap) return;
    const resizeWidth = Math.ceil(detail * photo.width);
    void createImageBitmap(bitmap, { resizeWidth, resizeQuality: 'medium' }).then((scaled) =>
      context.transferFromImageBitmap(scaled),
    );
  }, [photo, detail]);
  useEffect(() => {
    const context = shown.current?.getContext('bitmaprenderer');
    return () => context?.transferFromImageBitmap(null);
  }, []);
  return <canvas ref={shown} role="img" aria-label={t('photo')} style={FILL} data-testid="photo" />;
}
