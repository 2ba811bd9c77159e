import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer.ts';

export interface SmtpSettings {
  url: string;
  senderAddress: string;
}

export function createSmtpMailer({ url, senderAddress }: SmtpSettings): Mailer {
  return createTransport(url, { from: { name: 'Formulark', address: senderAddress } });
}
