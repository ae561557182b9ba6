// Exports the iOS and Android Hermes bundles, and fails if one contains a module from a dev/ directory.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const APP_DIRECTORY = 'apps/mobile';

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://chalkline.example', ...process.env },
  },
);

for (const platform of ['ios', 'android']) {
  const [mapPath] = globSync(`${APP_DIRECTORY}/dist/_expo/static/js/${platform}/*.hbc.map`);
  if (!mapPath) throw new Error(`No Hermes bundle was exported for platform=${platform}`);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const devSources = sources.filter((source) => /^\/(apps|packages)\/[^/]+\/dev\//.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
