import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const PRODUCTION_SOURCE = /^\/?(apps\/mobile\/(index\.tsx|src\/|assets\/)|packages\/protocol\/src\/)/;
const PREVIEW_PACKAGE = /node_modules\/(react-native-web|react-dom|world-atlas)\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

/** Throws unless the exported bundle holds production code only. */
function checkBundle(platform: string): void {
  const sources = listBundledSources(platform);
  // Sources without a directory, and those that start with NUL, are Metro's virtual modules.
  const projectSources = sources.filter(
    (source) => source.includes('/') && !/node_modules\/|\0/.test(source),
  );
  if (!projectSources.some((source) => source.endsWith('src/App.tsx'))) {
    throw new Error(`The source map for platform=${platform} does not list src/App.tsx`);
  }

  const forbiddenSources = [
    ...projectSources.filter((source) => !PRODUCTION_SOURCE.test(source)),
    ...sources.filter((source) => PREVIEW_PACKAGE.test(source)),
  ];
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The bundle for platform=${platform} contains non-production modules:\n${forbiddenSources.join('\n')}`,
    );
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/.`);
}

checkBundle('ios');
checkBundle('android');
