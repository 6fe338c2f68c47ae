import type { EventRole } from '../../records';
import { getSearchKey } from '../../search';
import { indexWordLists } from '../lookups';

const ROLES_BY_WORD = indexWordLists<EventRole>({
  attended: `attended attendee attending audience fan seen saw watched went besucht besucher gesehen zuschauer vu
    assiste spectateur asistido asisti espectador visto`,
  played:
    'played playing performed performer musician gespielt aufgetreten auftritt joue musicien tocado toque musico',
});

const STATUSES_BY_WORD = indexWordLists({
  cancelled: 'cancelled canceled abgesagt ausgefallen annule annulee cancelado cancelada suspendido',
  postponed: 'postponed rescheduled verschoben reporte aplazado pospuesto',
  regular: 'past upcoming planned confirmed attended played done',
});

const ANSWERS_BY_WORD = indexWordLists({
  yes: 'yes y true 1 x ✓ ✔ ja wahr oui vrai si verdadero',
  no: 'no n false 0 nein falsch non faux falso',
});

export function parseRole(text: string): EventRole | undefined {
  return ROLES_BY_WORD.get(text) ?? ROLES_BY_WORD.get(getSearchKey(text));
}

export function parseStatus(text: string): 'cancelled' | 'postponed' | 'regular' | undefined {
  return STATUSES_BY_WORD.get(getSearchKey(text));
}

export function parseAnswer(text: string): 'yes' | 'no' | undefined {
  return ANSWERS_BY_WORD.get(getSearchKey(text));
}
