import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Field } from '../components/Field';
import { MaxFontScale } from '../components/Text';
import { space, type Tone } from '../theme';
import { FieldStatusBar } from './FieldStatusBar';
import { PANEL, scaleAlone, ScaleContext, scaleWithMap, useLayout } from './layout';

export interface TitleBar {
  tone: Tone;
  content: ReactNode;
}

interface Props extends PropsWithChildren {
  tone: Tone;
  panel: ReactNode;
  /** Where room is short, figures keep theirs. Any other panel gives way and scrolls. */
  hasFigures: boolean;
  titleBar?: TitleBar;
}

/** A driver cannot scroll, so words follow the system's text size only as far as all still fits. */
const MAX_FONT_SCALE = 1.3;

/** A flooded panel, with its children below it or, on a wide screen, beside it. */
export function Frame({ tone, panel, hasFigures, titleBar, children }: Props): ReactElement {
  const layout = useLayout();
  const { map, isLow, panelWidth } = layout;
  const { top, left, right, bottom } = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);
  const scale = map === 'none' ? 1 : scaleWithMap(layout, titleBar !== undefined);
  const panelScale = map === 'none' && hasFigures ? scaleAlone(layout, panelHeight) : scale;

  const isWide = map === 'beside';
  const sides = { paddingLeft: isWide ? 0 : left, paddingRight: right };
  const paddingTop = titleBar ? 0 : top;
  const panelStyle = {
    beside: { width: left + panelWidth, paddingTop: top, paddingLeft: left, paddingBottom: bottom },
    below: [{ paddingTop }, sides, !hasFigures && styles.yielding],
    none: [{ paddingTop }, sides, styles.fill],
  }[map];
  const restStyle = {
    beside: [styles.fill, { paddingTop }],
    below: [styles.grow, hasFigures && styles.yielding],
    none: styles.yielding,
  }[map];
  const rows = {
    minHeight: map === 'none' ? 0 : PANEL.height * panelScale,
    paddingHorizontal: PANEL.gutter * panelScale,
    paddingVertical: (isLow ? space.xs : space.s) * panelScale,
  };
  const bar = titleBar && (
    <Field tone={titleBar.tone} style={[{ paddingTop: top }, sides]}>
      {titleBar.content}
    </Field>
  );

  return (
    <MaxFontScale value={isLow ? 1 : MAX_FONT_SCALE}>
      <FieldStatusBar tone={titleBar?.tone ?? tone} />
      {!isWide && bar}
      <View style={[styles.fill, isWide && styles.row]}>
        <Field testID="panel" tone={tone} style={panelStyle}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.grow, rows]}
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          >
            <ScaleContext value={panelScale}>{panel}</ScaleContext>
          </ScrollView>
        </Field>
        <View style={restStyle}>
          {isWide && bar}
          <View style={[styles.grow, styles.yielding, sides, { paddingBottom: bottom }]}>
            <ScaleContext value={scale}>{children}</ScaleContext>
          </View>
        </View>
      </View>
    </MaxFontScale>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  yielding: { flexShrink: 1 },
  grow: { flexGrow: 1 },
});
