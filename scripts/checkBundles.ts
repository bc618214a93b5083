import { assertOnlyShippedSources } from './bundles/bundleSources';
import { measurePhoneBundles } from './bundles/phoneBundles';

const BYTES_PER_MEGABYTE = 1_000_000;

for (const bundle of measurePhoneBundles()) {
  assertOnlyShippedSources(bundle);
  const sizeMegabytes = (bundle.sizeBytes / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${bundle.platform}: ${sizeMegabytes} MB, no development modules`);
}
