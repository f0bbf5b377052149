import type { AuthTables } from '../modules/auth/tables.js';
import type { ChatTables } from '../modules/chat/tables.js';
import type { EmergencyTables } from '../modules/emergency/tables.js';
import type { GuideTables } from '../modules/guides/tables.js';
import type { MatchingTables } from '../modules/matching/tables.js';
import type { NotificationTables } from '../modules/notifications/tables.js';
import type { PaymentTables } from '../modules/payments/tables.js';
import type { PhotoTables } from '../modules/photos/tables.js';
import type { PlaceTables } from '../modules/places/tables.js';
import type { RatingTables } from '../modules/ratings/tables.js';
import type { RoutingTables } from '../modules/routing/tables.js';
import type { TrackingTables } from '../modules/tracking/tables.js';
import type { TripTables } from '../modules/trips/tables.js';
import type { UserTables } from '../modules/users/tables.js';

export type Tables = AuthTables &
  ChatTables &
  EmergencyTables &
  GuideTables &
  MatchingTables &
  NotificationTables &
  PaymentTables &
  PhotoTables &
  PlaceTables &
  RatingTables &
  RoutingTables &
  TrackingTables &
  TripTables &
  UserTables;
