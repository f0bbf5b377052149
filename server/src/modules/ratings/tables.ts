interface RatingRow {
  tripId: string;
  stars: number;
  comment: string | null;
  createdAt: Date;
}

export interface RatingTables {
  ratings: RatingRow;
}
