import { getCalendarDate } from '../../common/calendar.ts';
import { formatDate, type Language } from '../../common/formatting.ts';
import type { Message } from '../notifications/notify.ts';
import type { Visitor, VisitorPurpose } from './schemas.ts';

const TITLES: Record<VisitorPurpose, Record<Language, string>> = {
  delivery: { en: 'A delivery came', hi: 'डिलीवरी आई', te: 'డెలివరీ వచ్చింది' },
  guest: { en: 'A guest came', hi: 'मेहमान आए', te: 'అతిథి వచ్చారు' },
  house_help: { en: 'House help came', hi: 'घर के काम वाले आए', te: 'పనిమనిషి వచ్చారు' },
  repair: { en: 'Someone came for a repair', hi: 'मरम्मत वाले आए', te: 'రిపేర్ చేసేవారు వచ్చారు' },
  cab: { en: 'A cab or auto came', hi: 'कैब या ऑटो आया', te: 'క్యాబ్ లేదా ఆటో వచ్చింది' },
  other: { en: 'A visitor came', hi: 'कोई मिलने आया', te: 'విజిటర్ వచ్చారు' },
};

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit', timeZone: 'Asia/Kolkata' } as const;

const TIME_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-IN', TIME_OPTIONS),
  hi: new Intl.DateTimeFormat('hi-IN', { ...TIME_OPTIONS, dayPeriod: 'long' }),
  te: new Intl.DateTimeFormat('te-IN', { ...TIME_OPTIONS, dayPeriod: 'long' }),
};

/** Hindi and Telugu put the day period first, as the app does. `Intl` puts the Telugu one last. */
function formatTimeOfDay(instant: string, language: Language): string {
  const parts = TIME_FORMATS[language].formatToParts(new Date(instant));
  const { hour, minute, dayPeriod } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return language === 'en' ? `${hour}:${minute} ${dayPeriod}` : `${dayPeriod} ${hour}:${minute}`;
}

/** States the time of the visit, because a queued visit can be synced much later. */
export function buildVisitorMessage({
  flatLabel,
  name,
  purpose,
  at,
}: Omit<Visitor, 'id'>): Message {
  function buildText(language: Language): Message['texts'][Language] {
    const time = `${formatDate(getCalendarDate(at), language)}, ${formatTimeOfDay(at, language)}`;
    return {
      title: TITLES[purpose][language],
      body: [flatLabel, name, time].filter(Boolean).join(' · '),
    };
  }

  return {
    target: 'visitors',
    texts: { en: buildText('en'), hi: buildText('hi'), te: buildText('te') },
  };
}
