import { Suspense, useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp, type Trip } from '@/engine';
import type { Reading } from '@/runtime/history/analysis';
import { layOutGraph } from '@/runtime/history/graph/layout';
import { Text } from '@/ui/components/Text';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Axes, AXIS_MARGINS } from './Axes';
import { Cursor } from './Cursor';
import { Plot } from './Plot';
import { Readout, useReadoutCells } from './Readout';

/** A finger that moves this far sideways is scrubbing, and the page no longer scrolls under it. */
const SLOP = 6;
/** How many swipes of a screen reader, or presses of an arrow key, cross the graph. */
const STEP_COUNT = 20;
const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

export function SpeedGraph({ trip, readings }: { trip: Trip; readings: Reading[] }): ReactElement {
  const { device } = useRuntime();
  const words = useMessages('trip');
  const { speed } = useFormat();
  const [width, setWidth] = useState(0);
  const height = Math.round(clamp(useWindowDimensions().height * 0.28, 160, 280));
  const layout = useMemo(
    () => (width > 0 ? layOutGraph(readings, trip, { width, height }) : null),
    [readings, trip, width, height],
  );

  const [pickedS, setPickedS] = useState<number | null>(null);
  const picked = pickedS === null ? undefined : readings[pickedS];
  const cells = useReadoutCells(picked ?? readings[0]);
  const pickUnder = ({ x }: { x: number }): void => {
    if (layout) setPickedS(clamp(Math.round(layout.timeAt(x)), 0, readings.length - 1));
  };
  const step = (name: string): void => {
    if (!layout || !STEPS[name]) return;
    pickUnder({ x: layout.xAt(pickedS ?? 0) + (STEPS[name] * width) / STEP_COUNT });
  };
  const scrub = Gesture.Simultaneous(
    Gesture.Pan().runOnJS(true).activeOffsetX([-SLOP, SLOP]).onBegin(pickUnder).onUpdate(pickUnder),
    Gesture.Hover().runOnJS(true).onUpdate(pickUnder),
  );
  // Only a browser has this event.
  const keyboard = { onKeyDown: ({ key }: { key: string }) => step(key) };

  return (
    <View>
      <Readout cells={cells} isShown={picked !== undefined} />
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View
          testID="graph"
          accessible
          tabIndex={0}
          role="slider"
          aria-label={words.graphSummary(
            speed(trip.minKmh),
            speed(trip.maxKmh),
            speed(trip.limitKmh),
          )}
          aria-valuemin={0}
          aria-valuemax={readings.length - 1}
          aria-valuenow={pickedS ?? 0}
          aria-valuetext={cells.flat().join(', ')}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          {...keyboard}
          onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
          style={[AXIS_MARGINS, { height }]}
        >
          <ErrorBoundary
            fallback={<Text isSoft>{words.graphUnavailable}</Text>}
            onError={device.log}
          >
            <Suspense>{layout && <Plot layout={layout} />}</Suspense>
          </ErrorBoundary>
          {layout && <Axes layout={layout} limitKmh={trip.limitKmh} />}
          {layout && picked && <Cursor layout={layout} reading={picked} />}
        </View>
      </GestureDetector>
    </View>
  );
}
