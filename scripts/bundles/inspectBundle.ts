import type { Bundle } from './exportBundles';
import { ALLOWED_USES, MISSING_API_PATTERNS } from './missingApis';

const DEVELOPMENT_MODULE_PATTERNS = [
  /^\/(benchmark|dev|e2e|scripts|test|tools)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(maplibre-gl|react-dom|react-native-web|sql\.js)\//,
];

interface ApiUse {
  api: string;
  modulePath: string;
  line: number;
}

export function findDevelopmentModules({ sourceMap }: Bundle): string[] {
  return sourceMap.payload.sources.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERNS.some((pattern) => pattern.test(modulePath)),
  );
}

function isAllowedUse({ api, modulePath }: ApiUse): boolean {
  return ALLOWED_USES.some((use) => use.api === api && modulePath.startsWith(use.modulePath));
}

export function findMissingApiUses({ code, sourceMap }: Bundle): ApiUse[] {
  function locateMatch(match: RegExpExecArray, lineIndex: number): ApiUse {
    const mapping = sourceMap.findEntry(lineIndex, match.index);
    if (!('originalSource' in mapping)) {
      return { api: match[0], modulePath: 'bundle', line: lineIndex + 1 };
    }
    return { api: match[0], modulePath: mapping.originalSource, line: mapping.originalLine + 1 };
  }

  return code
    .split('\n')
    .flatMap((text, lineIndex) =>
      MISSING_API_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).map((match) =>
        locateMatch(match, lineIndex),
      ),
    )
    .filter((use) => !isAllowedUse(use));
}
