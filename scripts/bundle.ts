import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY, runCommand} from './commands';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const HERMESC_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function listDevelopmentSources(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

for (const platform of ['ios', 'android']) {
  const bundlePath = `build/${platform}/index.bundle`;
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const developmentSources = listDevelopmentSources(`${bundlePath}.map`);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
