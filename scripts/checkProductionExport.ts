import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE = /^\/?(dev|test|e2e|bench|server)\//;

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Arm Linux.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(`expo export ${platformOptions} --source-maps ${bytecodeOption}`, { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  // If the source paths changed form, the check below would pass without checking anything.
  if (!modules.includes('/src/services/createPhoneServices.ts')) {
    throw new Error(
      `The ${platform} source map does not list /src/services/createPhoneServices.ts`,
    );
  }
  const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE.test(module));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/`);
}
