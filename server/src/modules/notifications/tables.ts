/** Every instance receives each event. The one that inserts this row sends the push. */
interface PushClaimTable {
  userId: string;
  notificationId: string;
}

export interface NotificationTables {
  pushClaims: PushClaimTable;
}
