import { MAX_NAME_LENGTH } from '@concert-history/protocol/limits';
import { addDays, getYear } from '../../../apps/mobile/src/domain/dates';
import type { EventDraft, IsoDate } from '../../../apps/mobile/src/domain/records';
import { createDraft } from './sampleEvents';
import { createVenue } from './sampleVenues';

function padToLimit(name: string): string {
  return name.padEnd(MAX_NAME_LENGTH, ' of the Northern Lighthouse Keepers and Their Friends');
}

/** Content that strains layouts: names at the length limit, 40 artists, Japanese, Arabic and a 45-year span. */
export function createLongNameEvents(today: IsoDate): EventDraft[] {
  const longArtistName = padToLimit('The Extraordinarily Verbose Philharmonic Society');
  const longVenue = createVenue(
    padToLimit('Donaudampfschifffahrtsgesellschaftshalle'),
    'Llanfairpwllgwyngyllgogerychwyrndrobwll',
    'GB',
    53.6,
    10.1,
  );
  const festivalArtistNames = Array.from({ length: 40 }, (_, index) => `Festival Act ${index + 1}`);
  return [
    createDraft(addDays(today, 1200), [longArtistName], longVenue),
    createDraft(addDays(today, -20), [longArtistName, '夜行フェリー'], longVenue, {
      role: 'played',
      rating: 5,
      tourName: padToLimit('The Never-Ending Farewell Tour'),
      companions: padToLimit('Everyone'),
      note: padToLimit('A long note').repeat(3),
    }),
    createDraft(
      addDays(today, -30),
      ['夜行フェリー'],
      createVenue('日本武道館', '東京', 'JP', 35.6933, 139.75),
    ),
    createDraft(
      addDays(today, -40),
      ['فرقة الميناء'],
      createVenue('دار الأوبرا المصرية', 'القاهرة', 'EG', 30.0425, 31.224),
    ),
    createDraft(addDays(today, -50), festivalArtistNames, longVenue, {
      title: padToLimit('The International Festival'),
      endDate: addDays(today, -47),
    }),
    createDraft(String(getYear(today) - 45), [longArtistName], longVenue),
  ];
}
