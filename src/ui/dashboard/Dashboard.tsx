import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DriveView, Session, Status, Summary, Trip } from '@/engine';

import { Frame, type TitleBar } from './Frame';
import { KeepAwake } from './KeepAwake';
import { useLayout } from './layout';
import { OpenRoadPanel } from './OpenRoadPanel';
import { SummaryBand } from './SummaryBand';
import { ZonePanel } from './ZonePanel';
import { useDriveView } from '../hooks/useDriveView';
import { DriveMap } from '../map/DriveMap';
import { space } from '../theme';

interface Props extends PropsWithChildren {
  session: Session;
  /** Takes the place of the figures while the session is off. */
  offPanel: ReactNode;
  onOpenTrip: (trip: Trip) => void;
  /** Replaces the session's own summary, for a session whose clock is not the viewer's. */
  summary?: Summary | null;
  titleBar?: TitleBar;
  /** Stands under the figures, and waits while a pass's result stands there. */
  notice?: ReactNode;
  /** Stands in the corner of the map that is nearest the thumb or, with no map, by the controls. */
  corner: ReactElement | null;
}

/** Null where there is nothing to judge. A figure that is not live never has a status colour. */
function floodOf(view: DriveView): Status | 'neutral' | null {
  if (view.state === 'off') return null;
  if (view.state === 'inZone') return view.signal === 'live' ? view.figures.status : 'neutral';
  const isLost = view.position !== null && view.signal === 'stale';
  return view.state === 'notMeasured' || isLost ? 'neutral' : null;
}

/**
 * A session's figures and its map, above the controls that are its children. Only this component
 * listens to fixes, so what it is given is not rendered again for each one.
 */
export function Dashboard({
  session,
  offPanel,
  onOpenTrip,
  summary,
  titleBar,
  notice,
  corner,
  children,
}: Props): ReactElement {
  const view = useDriveView(session);
  const hasMap = useLayout().map !== 'none';
  const running = view.state === 'off' ? null : view;
  const flood = floodOf(view);
  const zoneId = 'zone' in view ? view.zone.id : null;
  const current = useMemo(
    () => (zoneId && flood ? { zoneId, tone: flood } : null),
    [zoneId, flood],
  );
  const shownSummary = summary === undefined ? running?.summary : summary;
  const figures =
    running &&
    ('zone' in running ? <ZonePanel view={running} /> : <OpenRoadPanel view={running} />);

  return (
    <Frame
      tone={flood ?? 'plain'}
      titleBar={titleBar}
      panel={figures ?? offPanel}
      hasFigures={running !== null}
    >
      {running && <KeepAwake />}
      <ScrollView alwaysBounceVertical={false} style={styles.message}>
        {shownSummary && (
          <View style={styles.summary}>
            <SummaryBand summary={shownSummary} onOpenTrip={onOpenTrip} />
          </View>
        )}
        <View style={shownSummary && styles.waiting}>{notice}</View>
      </ScrollView>
      {hasMap && (
        <View style={styles.mapRoom}>
          <View style={StyleSheet.absoluteFill}>
            <DriveMap position={running?.position ?? null} current={current} />
          </View>
          {corner && <View style={[styles.corner, styles.onMap]}>{corner}</View>}
        </View>
      )}
      <View style={styles.bottom}>
        <View style={styles.controls}>{children}</View>
        {!hasMap && running && corner && <View style={styles.corner}>{corner}</View>}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 0 },
  // A rule of plain ground keeps the band apart from a flood of its own colour.
  summary: { paddingTop: 2 },
  waiting: { display: 'none' },
  mapRoom: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  corner: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginRight: space.m },
  // Clear of the map's credit.
  onMap: { alignSelf: 'flex-end', marginBottom: space.l + space.xs },
  bottom: { flexDirection: 'row', alignItems: 'center' },
  controls: { flex: 1 },
});
