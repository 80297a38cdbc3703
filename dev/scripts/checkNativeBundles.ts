import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

// Checks the output of `npm run build:native`.
const OUTPUT_DIRECTORY = 'dist/native';
const MAX_BUNDLE_BYTES = 7e6;
/** Source maps name modules from the project root. */
const UNSHIPPED_SOURCE = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*__tests__/;
const DEVICE_SERVICES_SOURCE = /^\/?src\/device\/deviceServices\.ts$/;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  if (!sources.some((source) => DEVICE_SERVICES_SOURCE.test(source))) {
    throw new Error(`The ${platform} source map lists no module matching ${DEVICE_SERVICES_SOURCE}`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);

  const sizeBytes = statSync(bundlePath).size;
  if (sizeBytes > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

const { fileMetadata } = metadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
for (const [platform, { bundle }] of Object.entries(fileMetadata))
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
