import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores files by owner. The server generates `userId` and `fileName`; neither is client text. */
export interface PhotoStorage {
  writeFile(userId: string, fileName: string, bytes: Uint8Array): Promise<void>;
  readFile(userId: string, fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  deleteFile(userId: string, fileName: string): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}

export class DirectoryPhotoStorage implements PhotoStorage {
  constructor(private readonly directory: string) {}

  async writeFile(userId: string, fileName: string, bytes: Uint8Array): Promise<void> {
    await mkdir(path.join(this.directory, userId), { recursive: true, mode: 0o750 });
    await writeFile(path.join(this.directory, userId, fileName), bytes, { flush: true });
  }

  readFile(userId: string, fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    return readFile(path.join(this.directory, userId, fileName));
  }

  deleteFile(userId: string, fileName: string): Promise<void> {
    return rm(path.join(this.directory, userId, fileName), { force: true });
  }

  deleteUserFiles(userId: string): Promise<void> {
    return rm(path.join(this.directory, userId), { recursive: true, force: true });
  }
}
