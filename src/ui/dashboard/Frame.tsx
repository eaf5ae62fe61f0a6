import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Field } from '../components/Field';
import { MaxFontScale } from '../components/Text';
import { space, type Tone } from '../theme';
import { FieldStatusBar } from './FieldStatusBar';
import { PANEL, ScaleContext, useLayout } from './layout';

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

const Scaled = ({ scale, children }: PropsWithChildren<{ scale: number }>): ReactElement => (
  <ScaleContext value={scale}>
    <MaxFontScale value={MAX_FONT_SCALE}>{children}</MaxFontScale>
  </ScaleContext>
);

/** A flooded panel, with its children below it or, on a wide screen, beside it. */
export function Frame({ tone, panel, hasFigures, titleBar, children }: Props): ReactElement {
  const { isWide, panelWidth, scale } = useLayout(titleBar !== undefined);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const paddingTop = titleBar ? 0 : top;
  const beside = { width: left + panelWidth, paddingLeft: left, paddingBottom: bottom };
  const rows = {
    minHeight: PANEL.height * scale,
    paddingHorizontal: PANEL.gutter * scale,
    paddingVertical: space.s * scale,
  };

  return (
    <Scaled scale={scale}>
      <FieldStatusBar tone={titleBar?.tone ?? tone} />
      {titleBar && (
        <Field
          tone={titleBar.tone}
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          {titleBar.content}
        </Field>
      )}
      <View style={[styles.fill, isWide && styles.row]}>
        <Field
          testID="panel"
          tone={tone}
          style={[{ paddingTop }, isWide ? beside : !hasFigures && styles.yielding]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.grow, rows]}>
            {panel}
          </ScrollView>
        </Field>
        <View
          style={[
            { paddingBottom: bottom },
            isWide
              ? [styles.fill, { paddingTop, paddingRight: right }]
              : [styles.grow, hasFigures && styles.yielding],
          ]}
        >
          {children}
        </View>
      </View>
    </Scaled>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  yielding: { flexShrink: 1 },
  grow: { flexGrow: 1 },
});
