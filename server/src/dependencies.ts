import type { Logger } from 'pino';

import { type Clock, systemClock } from './clock.js';
import type { ServerConfig } from './config.js';
import type { Database } from './db/database.js';
import { HttpPaymentGateway } from './gateways/httpPaymentGateway.js';
import { type MailGateway, SmtpMailGateway } from './gateways/mailGateway.js';
import type { PaymentGateway } from './gateways/paymentGateway.js';
import { DirectoryPhotoStorage, type PhotoStorage } from './gateways/photoStorage.js';
import type { PushGateway } from './gateways/pushGateway.js';
import { createLogger } from './logger.js';
import type { RateLimits } from './middleware/rateLimits.js';

/** Everything that an entry point hands to the routes and the jobs. */
export interface Dependencies {
  db: Database;
  /** For connections that cannot come from the pool, such as LISTEN. */
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  paymentGateway: PaymentGateway;
  mailGateway: MailGateway;
  photoStorage: PhotoStorage;
  pushGateway?: PushGateway;
  partnerApiKey: string;
  /** Addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  rateLimits: RateLimits;
}

export function createDependencies(config: ServerConfig, db: Database): Dependencies {
  return {
    db,
    databaseUrl: config.DATABASE_URL,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    paymentGateway: new HttpPaymentGateway(config.PAYMENT_API_URL, config.PAYMENT_API_KEY),
    mailGateway: new SmtpMailGateway(config.SMTP_URL, config.MAIL_FROM),
    photoStorage: new DirectoryPhotoStorage(config.PHOTO_DIRECTORY),
    partnerApiKey: config.PARTNER_API_KEY,
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimits: {
      userRequestsPerMinute: config.USER_REQUESTS_PER_MINUTE,
      authRequestsPerMinute: config.AUTH_REQUESTS_PER_MINUTE,
    },
  };
}
