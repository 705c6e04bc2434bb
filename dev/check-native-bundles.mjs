// Exports the iOS and Android bundles and checks their size and that they hold nothing from dev/.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'output/native';
const MAX_BUNDLE_BYTES = 6_000_000;

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.mithaq.example', ...process.env },
  },
);

function checkBundle(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter((source) => /^\/?(dev|e2e)\//.test(source));

  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB of Hermes bytecode`);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
}

checkBundle('ios');
checkBundle('android');
