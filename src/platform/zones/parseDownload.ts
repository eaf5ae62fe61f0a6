import { InvalidZonesError, parseZoneDataset, type ZoneDataset } from '@/engine';
import { ZoneSourceError, type SourceFailure } from '@/runtime/zones/port';

/** @throws {ZoneSourceError} saying what the text is, if not a zone list. */
export function parseDownload(text: string): ZoneDataset {
  try {
    return parseZoneDataset(JSON.parse(text));
  } catch (error) {
    throw new ZoneSourceError(diagnose(text.trim(), error), error);
  }
}

function diagnose(text: string, error: unknown): SourceFailure {
  if (error instanceof InvalidZonesError) {
    const { kind, message } = error;
    return kind === 'invalid' ? { kind, problems: message } : { kind };
  }
  if (text.startsWith('<')) return { kind: 'webPage' };
  const isUnclosed = text.startsWith('{') && text.split('{').length > text.split('}').length;
  if (isUnclosed || text === '') return { kind: 'truncated' };
  return { kind: 'notJson' };
}
