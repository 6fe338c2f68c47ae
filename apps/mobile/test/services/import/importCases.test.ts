import { readFileSync } from 'node:fs';
import path from 'node:path';
import importCases from './fixtures/expected.json';
import { createImportContext, importLines, planLines, previewLines } from './importTestContext';

const OPTION_NAMES = { '--artist': 'artistName', '--date-order': 'dateOrder' };

function readCase({ file, arguments: [flag, value] }) {
  return [
    [readFileSync(path.join(__dirname, 'fixtures', file), 'utf8')],
    flag ? { [OPTION_NAMES[flag]]: value } : {},
  ];
}

function createEventMatcher(event) {
  return 'lat' in event
    ? { ...event, lat: expect.closeTo(event.lat, 1), lng: expect.closeTo(event.lng, 1) }
    : event;
}

test.each(importCases)('$file $arguments gives the expected preview', async (importCase) => {
  const preview = await previewLines(...readCase(importCase));

  expect(preview).toMatchObject({
    events: (importCase.events ?? []).map(createEventMatcher),
    rejectedRows: (importCase.rejectedRowNumbers ?? []).map((rowNumber) => ({ rowNumber })),
    requiredOptions: importCase.requiredOptions ?? [],
  });
});

test.each(importCases.filter(({ events }) => events))(
  '$file adds nothing the second time',
  async (importCase) => {
    const context = await createImportContext();
    await importLines(context, ...readCase(importCase));

    const plan = await planLines(context, ...readCase(importCase));

    expect(plan.duplicateRows).toHaveLength(plan.rowCount - plan.rejectedRows.length);
  },
);
