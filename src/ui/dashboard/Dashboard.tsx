import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DriveView, Session, Status, Summary, Trip } from '@/engine';

import { Frame, type TitleBar } from './Frame';
import { KeepAwake } from './KeepAwake';
import { MuteButton } from './MuteButton';
import { OpenRoadPanel } from './OpenRoadPanel';
import { SummaryBand } from './SummaryBand';
import { ZonePanel } from './ZonePanel';
import { Field } from '../components/Field';
import { useDriveView } from '../hooks/useDriveView';
import { DriveMap } from '../map/DriveMap';

interface Props extends PropsWithChildren {
  session: Session;
  /** Takes the place of the figures while the session is off. */
  offPanel: ReactNode;
  onOpenTrip: (trip: Trip) => void;
  /** Replaces the session's own summary, for a session whose clock is not the viewer's. */
  summary?: Summary | null;
  titleBar?: TitleBar;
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
  children,
}: Props): ReactElement {
  const view = useDriveView(session);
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
    ('zone' in running ? (
      <ZonePanel view={running} />
    ) : (
      <OpenRoadPanel view={running} isEntering={session.isMeasuring} />
    ));

  return (
    <Frame
      tone={flood ?? 'plain'}
      titleBar={titleBar}
      panel={figures ?? offPanel}
      hasFigures={running !== null}
    >
      {running && <KeepAwake />}
      <View style={styles.mapRoom}>
        <View style={StyleSheet.absoluteFill}>
          <DriveMap position={running?.position ?? null} current={current} />
        </View>
        {shownSummary && (
          <Field tone="plain" style={styles.summary}>
            <SummaryBand summary={shownSummary} onOpenTrip={onOpenTrip} />
          </Field>
        )}
        <MuteButton />
      </View>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  mapRoom: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  // A rule of plain ground keeps the band apart from a flood of its own colour.
  summary: { position: 'absolute', top: 0, width: '100%', paddingTop: 2 },
});
