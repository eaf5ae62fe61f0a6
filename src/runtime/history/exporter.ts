import type { Language } from '@/i18n/language';

import { historyCsv, tripCsv } from './csv';
import { historyFileName, tripFileName } from './fileNames';
import type { History } from './history';
import type { SharingPort } from './port';
import { recordHtml } from './record/record';
import type { TripRecord } from './tripTable';
import type { DevicePort } from '../ports';

const NO_LIMIT = -1;

/** Hands trips to other apps, as a spreadsheet or a printed record. */
export class Exporter {
  constructor(
    private readonly history: History,
    private readonly sharing: SharingPort,
    private readonly device: DevicePort,
  ) {}

  exportTrip(record: TripRecord, language: Language): Promise<void> {
    return this.sharing.shareCsv(`${tripFileName(record.trip)}.csv`, tripCsv(record, language));
  }

  printTrip(record: TripRecord, language: Language): Promise<void> {
    return this.sharing.print(recordHtml(record, language, this.device.now()));
  }

  async exportAll(language: Language): Promise<void> {
    const fileName = `${historyFileName(this.device.now())}.csv`;
    await this.sharing.shareCsv(fileName, historyCsv(await this.history.list(NO_LIMIT), language));
  }
}
