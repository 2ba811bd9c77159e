import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer.ts';

export interface SmtpSettings {
  url: string;
  senderAddress: string;
}

export function createSmtpMailer({ url, senderAddress }: SmtpSettings): Mailer {
  const connectionUrl = new URL(url);
  // By default the library sends in clear text to a server that offers no STARTTLS.
  if (!connectionUrl.searchParams.has('requireTLS'))
    connectionUrl.searchParams.set('requireTLS', 'true');
  return createTransport(connectionUrl.href, {
    from: { name: 'Formulark', address: senderAddress },
  });
}
