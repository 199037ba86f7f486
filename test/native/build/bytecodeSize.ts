import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { arch, platform } from 'node:process';

const COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Measured as 1.44 on the Android bundle and rounded up. */
const BYTECODE_TO_SOURCE_RATIO = 1.5;
/** `expo export` compiles unminified source. Measured as 1.006 and rounded up. */
const UNMINIFIED_TO_MINIFIED_RATIO = 1.01;

/** Returns the bytes of bytecode that `expo export` gives for a bundle, without a second export. */
export function estimateBytecodeSize(bundlePath: string) {
  // hermes-compiler has no binary for Linux on Arm.
  if (platform === 'linux' && arch !== 'x64') {
    return statSync(bundlePath).size * BYTECODE_TO_SOURCE_RATIO;
  }
  const packageDirectory = dirname(require.resolve('hermes-compiler/package.json'));
  const compilerPath = join(packageDirectory, 'hermesc', COMPILER_PATHS[platform]);
  const outputPath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', outputPath, bundlePath]);
  return statSync(outputPath).size * UNMINIFIED_TO_MINIFIED_RATIO;
}
