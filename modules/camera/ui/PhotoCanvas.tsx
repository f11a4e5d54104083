import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import type { Point } from '@/schemas/recognition';
import { rowText } from '../logic/blocks';
import type { Entry } from '../logic/entries';
import { boundsIn, median, type Size } from '../logic/geometry';
import type { Photo } from '../logic/photo';
import type { Slot } from '../logic/slots';
import { nearestTo, UNZOOMED, viewportFor, zoomOnto } from '../logic/viewport';
import { t } from '../strings';
import { BlockView } from './BlockView';
import { CropFrame, type Cropping } from './CropFrame';
import { Picture } from './Picture';
import { ZoomView } from './ZoomView';

interface PhotoCanvasProps {
  photo: Photo;
  entries: Entry[];
  slots: Slot[];
  lang: string;
  /** More rows are on their way. */
  stillReading: boolean;
  showsOriginal: boolean;
  selectedId?: string;
  onOpen: (id: string) => void;
  /** Shows a crop frame in place of the plates. */
  crop?: Cropping;
}

function spokenLabel(entry: Entry): string {
  const { status, translation } = entry;
  const text = rowText(entry, translation);
  return status === 'failed' || status === 'leftOut' ? `${t(`status.${status}`)}: ${text}` : text;
}

const tappableBoxes = ({ block, prices, plate }: Entry) => [
  plate?.box ?? block.box,
  ...prices.map(({ box }) => box),
];

const withRoomToGrow = ({ block, prices }: Entry) =>
  [block, ...prices].map(({ box, lineHeight }) => ({ ...box, width: box.width + 3 * lineHeight }));

const NO_SLOTS: Slot[] = [];

function Overlaid(props: PhotoCanvasProps & { view: Size }) {
  const { photo, view, entries, slots, lang, showsOriginal, selectedId, onOpen } = props;
  const viewport = useMemo(() => viewportFor(view, photo), [view, photo]);
  const [magnified, setMagnified] = useState(1);

  // Found once for each whole reading, so that neither a notice nor a part undoes the user's zoom.
  const whole = props.stillReading ? NO_SLOTS : slots;
  const [opening, setOpening] = useState({ slots: NO_SLOTS, width: 0, zoom: UNZOOMED });
  if (opening.slots !== whole || opening.width !== view.width) {
    const text = boundsIn({ x: 0, y: 0, angle: 0 }, entries.flatMap(withRoomToGrow));
    const hasText = !props.stillReading && entries.length > 0;
    const lineHeight = median(entries.map(({ block }) => block.lineHeight));
    const zoom = hasText ? zoomOnto(text, lineHeight, viewport) : { ...UNZOOMED };
    const stays =
      hasText && opening.width === view.width && zoom.scale === 1 && opening.zoom.scale === 1;
    setOpening({ slots: whole, width: view.width, zoom: stays ? opening.zoom : zoom });
  }

  function openNearest(point: Point, reach: number) {
    const entry = nearestTo(point, entries, tappableBoxes, reach);
    if (entry) onOpen(entry.block.id);
  }

  return (
    <ZoomView viewport={viewport} resting={opening.zoom} onTap={openNearest} onZoom={setMagnified}>
      <Picture photo={photo} scale={viewport.fit * magnified} />
      {entries.map((entry) => (
        <BlockView
          key={entry.block.id}
          id={entry.block.id}
          box={entry.block.box}
          plate={showsOriginal ? undefined : entry.plate}
          status={showsOriginal ? 'asPrinted' : entry.status}
          label={showsOriginal ? rowText(entry) : spokenLabel(entry)}
          lang={lang}
          fit={viewport.fit}
          selected={entry.block.id === selectedId}
          onOpen={onOpen}
        />
      ))}
    </ZoomView>
  );
}

/** Leaves room for a thumb on the crop frame's corners. */
const CROP_MARGIN = 2 * space.xxl;

export function PhotoCanvas(props: PhotoCanvasProps) {
  const { photo, crop } = props;
  const [view, setView] = useState<Size>();
  const size =
    view &&
    viewportFor({ width: view.width - CROP_MARGIN, height: view.height - CROP_MARGIN }, photo)
      .fitted;
  return (
    <View
      style={[styles.canvas, crop && styles.centred]}
      onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
      testID="photo-canvas"
    >
      {view && view.height > 0 && !crop && <Overlaid {...props} view={view} />}
      {size && crop && (
        <View style={size}>
          <Picture photo={photo} scale={size.width / photo.width} />
          <CropFrame {...crop} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A right-to-left interface must not mirror places on a photo.
  canvas: { flex: 1, ...(Platform.OS !== 'web' && { direction: 'ltr' }) },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
