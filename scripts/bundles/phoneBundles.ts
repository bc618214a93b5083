import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const DEFAULT_EXPORT_DIRECTORY = path.join(__dirname, '..', '..', 'dist');

type Platform = (typeof PLATFORMS)[number];

/** The part of `expo export`'s metadata.json that locates the bundles. */
interface ExportMetadata {
  fileMetadata: Partial<Record<Platform, { bundle: string }>>;
}

export interface PhoneBundle {
  platform: Platform;
  bundlePath: string;
  sizeBytes: number;
}

/** Returns the iOS and Android Hermes bundles of the last export. Throws if one is missing. */
export function measurePhoneBundles(exportDirectory = DEFAULT_EXPORT_DIRECTORY): PhoneBundle[] {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  if (!existsSync(metadataPath)) {
    throw new Error(`${metadataPath} does not exist. Run "npm run build" first.`);
  }
  const metadata: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));

  return PLATFORMS.map((platform) => {
    const relativePath = metadata.fileMetadata[platform]?.bundle;
    if (!relativePath) throw new Error(`${metadataPath} lists no ${platform} bundle.`);
    const bundlePath = path.join(exportDirectory, relativePath);
    return { platform, bundlePath, sizeBytes: statSync(bundlePath).size };
  });
}
