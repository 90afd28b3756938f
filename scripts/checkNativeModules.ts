/** Runs autolinking and codegen, the steps of a native build that need no platform SDK. */
import {existsSync, readdirSync} from 'node:fs';
import {dependencies} from '../package.json';
import {runCommand} from './commands';

const PLATFORMS = ['android', 'ios'] as const;

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<string, object | null>} | undefined
  >;
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name =>
    name.endsWith('.podspec'),
  );
}

const config: AutolinkingConfig = JSON.parse(
  runCommand('npx', ['react-native', 'config']),
);
const nativePackages = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasPodspec(name),
);

for (const platform of PLATFORMS) {
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`,
    );
  }
  const outputPath = `build/codegen/${platform}`;
  runCommand('npx', [
    'react-native',
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  if (!existsSync(outputPath)) {
    throw new Error(`codegen did not write ${outputPath}`);
  }
  console.log(
    `${platform}: ${nativePackages.length} native modules autolinked, codegen passed`,
  );
}
