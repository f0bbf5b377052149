export interface PhotoRow {
  id: string;
  tripId: string;
  clientId: string;
  takenAt: Date;
  watermarked: boolean;
  width: number;
  height: number;
}

/** A deleted user whose files may still exist. */
interface PhotoDeletionTable {
  userId: string;
  nextAttemptAt: Date;
}

export interface PhotoTables {
  photos: PhotoRow;
  photoDeletions: PhotoDeletionTable;
}
