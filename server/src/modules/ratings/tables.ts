interface RatingTable {
  tripId: string;
  stars: number;
  comment: string | null;
  createdAt: Date;
}

export interface RatingTables {
  ratings: RatingTable;
}
