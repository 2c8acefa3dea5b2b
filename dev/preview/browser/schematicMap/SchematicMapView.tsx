import { useQuery } from '@tanstack/react-query';
import {
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { listStreetsOptions } from '../../../../mobile/src/api/generated/@tanstack/react-query.gen';
import type { MapViewProps } from '../../../../mobile/src/platform/map';
import {
  createCamera,
  getCameraRegion,
  getOffsetPosition,
  type Point,
  projectPosition,
  type Size,
} from './camera';
import { StreetPlan } from './StreetPlan';

const MOVE_END_DELAY_MS = 80;
const MAX_CLICK_DISTANCE = 4;
const MIN_PIXELS_PER_DEGREE = 2_000;
const MAX_PIXELS_PER_DEGREE = 750_000;

function MeasuredMap({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const { targetRegion, markers, palette, isInteractive, onRegionChange, onPress } = props;
  const streets = useQuery(listStreetsOptions()).data?.items ?? [];
  const [camera, setCamera] = useState(() => createCamera(targetRegion, size));
  const [appliedRegion, setAppliedRegion] = useState(targetRegion);
  const dragRef = useRef<{ start: Point; startCamera: typeof camera } | null>(null);

  if (targetRegion !== appliedRegion) {
    setAppliedRegion(targetRegion);
    setCamera(createCamera(targetRegion, size));
  }

  const reportRegion = useEffectEvent(() => onRegionChange?.(getCameraRegion(camera, size)));
  useEffect(() => {
    const timeoutId = setTimeout(reportRegion, MOVE_END_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [camera, size]);

  function startDrag(event: PointerEvent<HTMLElement>): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { start: { x: event.clientX, y: event.clientY }, startCamera: camera };
  }

  function continueDrag(event: PointerEvent): void {
    if (!dragRef.current) return;
    const { start, startCamera } = dragRef.current;
    const offset = { x: start.x - event.clientX, y: start.y - event.clientY };
    setCamera({ ...startCamera, ...getOffsetPosition(startCamera, offset) });
  }

  function endDrag({ clientX, clientY, currentTarget }: MouseEvent): void {
    const start = dragRef.current?.start;
    dragRef.current = null;
    if (!start || Math.hypot(start.x - clientX, start.y - clientY) > MAX_CLICK_DISTANCE) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    const offset = { x: clientX - left - size.width / 2, y: clientY - top - size.height / 2 };
    onPress?.(getOffsetPosition(camera, offset));
  }

  function scaleCamera(factor: number): void {
    const scale = Math.max(MIN_PIXELS_PER_DEGREE, camera.pixelsPerLngDegree * factor);
    setCamera({ ...camera, pixelsPerLngDegree: Math.min(MAX_PIXELS_PER_DEGREE, scale) });
  }

  return (
    // Unlike `hidden`, `clip` does not scroll when a marker at the edge takes the focus.
    <div style={{ position: 'relative', height: '100%', overflow: 'clip' }}>
      <div
        data-testid="schematic-map"
        style={{
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
          pointerEvents: isInteractive ? 'auto' : 'none',
        }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onWheel={(event) => scaleCamera(2 ** (-event.deltaY / 300))}
        onDoubleClick={() => scaleCamera(2)}
      >
        <StreetPlan streets={streets} camera={camera} size={size} palette={palette} />
      </div>
      {markers.map(({ id, position, label, content, zIndex, onPress: onMarkerPress }) => {
        const { x, y } = projectPosition(camera, size, position);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        const style = [styles.marker, { left: x, top: y, zIndex }];
        return onMarkerPress ? (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            style={style}
            onPress={onMarkerPress}
          >
            {content}
          </Pressable>
        ) : (
          <View key={id} role="img" aria-label={label} style={[style, styles.inertMarker]}>
            {content}
          </View>
        );
      })}
    </div>
  );
}

/** Stands in for react-native-maps in a browser: drag to move, and scroll to zoom. */
export function SchematicMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      style={[styles.map, { backgroundColor: props.palette.land }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size; keeping the last one preserves the camera.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MeasuredMap size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, zIndex: 0 },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  inertMarker: { pointerEvents: 'none' },
});
