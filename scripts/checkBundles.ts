import { exportBundles } from './bundles/exportBundles';
import { findDevelopmentModules, findMissingApiUses } from './bundles/inspectBundle';

const BYTES_PER_MEGABYTE = 1_000_000;

for (const bundle of exportBundles()) {
  const violations = [
    ...findDevelopmentModules(bundle).map((modulePath) => `${modulePath} is development code`),
    ...findMissingApiUses(bundle).map(
      ({ modulePath, line, api }) => `${modulePath}:${line} uses ${api}, which Hermes lacks`,
    ),
  ];
  const sizeMb = (Buffer.byteLength(bundle.code) / BYTES_PER_MEGABYTE).toFixed(1);
  const moduleCount = bundle.sourceMap.payload.sources.length;

  console.log(
    `${bundle.platform}: ${moduleCount} modules, ${sizeMb} MB, ${violations.length} violations`,
  );
  violations.forEach((violation) => console.error(`  ${violation}`));
  if (violations.length > 0) process.exitCode = 1;
}
