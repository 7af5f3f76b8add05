import { buildExcerpt } from '../../common/excerpt.ts';
import type { Language } from '../../common/formatting.ts';
import type { Message } from '../notifications/notify.ts';
import type { MaintenanceRequest, NewRequestEvent, RequestState } from './schemas.ts';

const RAISED_TITLES = {
  resident: { en: 'New request', hi: 'नई शिकायत', te: 'కొత్త ఫిర్యాదు' },
  caretaker: {
    en: 'The caretaker reported a problem',
    hi: 'केयरटेकर ने समस्या बताई',
    te: 'వాచ్‌మెన్ సమస్య తెలిపారు',
  },
};

const UPDATE_TITLES = {
  open: { en: 'Request reopened', hi: 'शिकायत फिर से खोली गई', te: 'ఫిర్యాదు మళ్లీ తెరిచారు' },
  in_progress: { en: 'Work has started', hi: 'काम शुरू हो गया', te: 'పని మొదలైంది' },
  done: { en: 'Work is done', hi: 'काम पूरा हो गया', te: 'పని పూర్తయింది' },
  closed: { en: 'Request closed', hi: 'शिकायत बंद की गई', te: 'ఫిర్యాదు క్లోజ్ చేశారు' },
  updated: {
    en: 'Update on your request',
    hi: 'आपकी शिकायत पर नई जानकारी',
    te: 'మీ ఫిర్యాదుపై కొత్త సమాచారం',
  },
};

const CARETAKER_TITLES = {
  en: 'The problem you reported',
  hi: 'आपकी बताई समस्या',
  te: 'మీరు తెలిపిన సమస్య',
};

function buildTexts(
  titles: Record<Language, string>,
  getBody: (language: Language) => string,
): Message['texts'] {
  return {
    en: { title: titles.en, body: getBody('en') },
    hi: { title: titles.hi, body: getBody('hi') },
    te: { title: titles.te, body: getBody('te') },
  };
}

export function buildRaisedMessage({ id, source, flatLabel, title }: MaintenanceRequest): Message {
  const body = flatLabel ? `${flatLabel}: ${title}` : title;
  return { target: 'request', targetId: id, texts: buildTexts(RAISED_TITLES[source], () => body) };
}

export function buildUpdateMessage(
  { id, title }: MaintenanceRequest,
  event: NewRequestEvent,
): Message {
  const titles = UPDATE_TITLES[event.kind === 'state_changed' ? event.state : 'updated'];
  const body = event.note ? `${title}: ${buildExcerpt(event.note)}` : title;
  return { target: 'request', targetId: id, texts: buildTexts(titles, () => body) };
}

/** Takes only the state, because any typed text can contain an amount or a phone number. */
export function buildCaretakerUpdateMessage(state: RequestState): Message {
  return {
    target: 'home',
    texts: buildTexts(CARETAKER_TITLES, language => UPDATE_TITLES[state][language]),
  };
}
