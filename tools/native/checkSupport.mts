import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

export const OUTPUT_DIRECTORY = 'out/native';

export const PLATFORMS = ['android', 'ios'] as const;

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Resolves with standard output. The rejection's message includes standard error. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  return stdout.trim();
}

export function runReactNativeCli(
  cliArguments: string[],
  environment?: Record<string, string>,
): Promise<string> {
  return runCommand('node_modules/.bin/react-native', cliArguments, environment);
}
