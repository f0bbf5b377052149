import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs `program` without a shell. Each group is an option with its values, or positional arguments. */
export async function runProgram(
  program: string,
  ...argumentGroups: (string | number)[][]
): Promise<void> {
  await promisify(execFile)(program, argumentGroups.flat().map(String));
}

export async function withTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'basemap-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
