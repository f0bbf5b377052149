import { createTransport, type Transporter } from 'nodemailer';

import { SECOND_MS } from '../clock.js';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  sendMail(message: MailMessage): Promise<void>;
}

export class SmtpMailGateway implements MailGateway {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, sender: string) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: sender },
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transporter.sendMail(message);
  }
}
