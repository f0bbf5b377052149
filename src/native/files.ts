import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file, or a directory with its content. `unlink` alone rejects an absent `path`. */
export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
