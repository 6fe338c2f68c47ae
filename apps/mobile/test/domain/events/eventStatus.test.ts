import {
  findNextPlannedEvent,
  getEventStatus,
  isEventCompleted,
} from '../../../src/domain/events/eventStatus';
import { buildEventSummary } from '../../support/builders';

const TODAY = '2026-06-15';

test.each([
  [{ date: '2026-06-14' }, 'past', true],
  [{ date: '2026-06-15' }, 'today', false],
  [{ date: '2026-06-16' }, 'planned', false],
  [{ date: '2026-06-13', endDate: '2026-06-15' }, 'today', true],
  [{ date: '2026-06' }, 'past', true],
  [{ date: '2026' }, 'past', true],
  [{ date: '2020-01-01', cancelled: true }, 'cancelled', false],
])('the event %j is %s, with isEventCompleted=%s', (fields, status, isCompleted) => {
  const event = buildEventSummary(fields);

  expect([getEventStatus(event, TODAY), isEventCompleted(event, TODAY)]).toEqual([status, isCompleted]);
});

test('the next planned event is the earliest that is not cancelled', () => {
  const events = [
    { date: '2026-09-01' },
    { date: '2026-07-01' },
    { date: '2026-06-20', cancelled: true },
    { date: '2026-06-01' },
  ].map(buildEventSummary);

  expect(findNextPlannedEvent(events, TODAY).date).toBe('2026-07-01');
});
