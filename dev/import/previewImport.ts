import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openDatabase } from '../../apps/mobile/src/database/openDatabase';
import { DATE_ORDERS } from '../../apps/mobile/src/domain/import/importOptions';
import { openNodeSqlConnection } from '../node/nodeSqlConnection';
import { planFile, summarizePlan } from './importPreview';
import { openBundledGazetteer } from './nodeGazetteer';

const USAGE = 'Usage: npm run --silent import:preview -- FILE [--artist NAME] [--date-order dmy|mdy|ymd]';

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { artist: { type: 'string', default: '' }, 'date-order': { type: 'string' } },
  });
  const [filePath, extraArgument] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']) ?? null;
  if (!filePath || extraArgument || (values['date-order'] && !dateOrder)) throw new Error(USAGE);

  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const context = {
    database: await openDatabase(openNodeSqlConnection()),
    clock: { getNow: () => new Date() },
    placeSearch: openBundledGazetteer(),
  };
  const plan = await planFile(context, bytes, { artistName: values.artist, dateOrder });
  console.log(JSON.stringify(summarizePlan(plan), null, 2));
}

printPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
