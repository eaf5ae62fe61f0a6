import { APPROACH, ENTRY, EXIT, isAndroid, journey, STARTED } from '../app/support';
import { createPhone } from '../support/phone';

async function driveLocked(phone) {
  await (await phone.launch()).drive.start();
  await phone.toBackground();
  await phone.drive(journey().fixes());
  return phone.lockScreen.updates.map(({ text }) => text).join('\n');
}

test('a phone in Swiss German speaks and shows German, in Germany’s accent', async () => {
  const phone = createPhone({ languageTag: 'de-CH' });
  const german = phone.speech.voices.find(({ language }) => language === 'de-DE');
  const swiss = { ...german, identifier: 'de-ch-local', language: 'de-CH' };
  phone.speech.voices = [swiss, ...phone.speech.voices];

  expect(await driveLocked(phone)).toMatch(/Schnitt 120\skm\/h.*Noch 1,\d\skm/);
  expect(phone.heard.at(-1)).toBe('Abschnitt zu Ende. 120 im Durchschnitt.');
  expect(phone.speech.phrases.at(-1)).toMatchObject(
    isAndroid ? { voice: german.identifier } : { language: 'de-DE' },
  );
});

test('a phone in Turkish with no Turkish voice shows Turkish, and speaks English', async () => {
  const phone = createPhone({ languageTag: 'tr-TR' });
  phone.speech.voices = phone.speech.voices.filter(({ language }) => language !== 'tr-TR');

  expect(await driveLocked(phone)).toMatch(/Ortalama 120\skm\/h.*1,\d\skm kaldı/);
  expect(phone.heard).toEqual([STARTED, APPROACH, ENTRY, EXIT]);
});
