import type { ReactElement } from 'react';

import type { Language } from '@/i18n/language';
import { OFFICIAL_LANGUAGE } from '@/runtime/history/record/record';
import type { TripRecord } from '@/runtime/history/tripTable';
import { Button } from '@/ui/components/Button';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { FailedAction } from '@/ui/components/Trouble';
import { useAttempt } from '@/ui/hooks/useAttempt';
import { useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

export function RecordOffer({ record }: { record: TripRecord }): ReactElement {
  const { exporter } = useRuntime();
  const uiLanguage = useLanguage();
  const words = useMessages('record');
  const { isBusy, failed, attempt } = useAttempt();
  const buttonFor = (language: Language, label: string): ReactElement => (
    <Button
      testID={`print-${language}`}
      icon="print"
      label={label}
      disabled={isBusy}
      onPress={() => void attempt('print', () => exporter.printTrip(record, language))}
    />
  );
  return (
    <>
      <Section title={words.offer}>
        <Text isSoft>{words.offerDetail}</Text>
        {buttonFor(uiLanguage, words.print)}
        {uiLanguage !== OFFICIAL_LANGUAGE && buttonFor(OFFICIAL_LANGUAGE, words.printInBulgarian)}
      </Section>
      <FailedAction action={failed} />
    </>
  );
}
