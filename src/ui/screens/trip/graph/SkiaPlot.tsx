import { Canvas, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import type { GraphLayout } from '@/runtime/history/graph/layout';
import { DASH_LENGTH, inksOf, LINE_WIDTH } from '@/runtime/history/graph/legend';
import { useTheme } from '@/ui/theme';

/** Scrubbing moves views above the canvas, which is drawn once. */
export const SkiaPlot = memo(function SkiaPlot({ layout }: { layout: GraphLayout }): ReactElement {
  const { width, height, paths } = layout;
  const inks = inksOf(useTheme());
  return (
    <Canvas style={{ width, height }}>
      <Path path={paths.gaps} color={inks.gaps} />
      <Path path={paths.grid} color={inks.grid} style="stroke" strokeWidth={1} />
      <Path path={paths.folds} color={inks.folds} style="stroke" strokeWidth={1} />
      <Path path={paths.excess} color={inks.excess} />
      <Group style="stroke" strokeWidth={LINE_WIDTH} strokeJoin="round">
        <Path path={paths.limit} color={inks.limit} />
        <Path path={paths.average} color={inks.average}>
          <DashPathEffect intervals={[DASH_LENGTH, DASH_LENGTH]} />
        </Path>
        <Path path={paths.speed} color={inks.speed} strokeCap="round" />
      </Group>
    </Canvas>
  );
});
