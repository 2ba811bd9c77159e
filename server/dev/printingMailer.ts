import type { Mailer } from '../src/mail/Mailer.ts';

/** Prints each mail to standard output instead of sending it. */
export const printingMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\n--- Mail to ${to}: ${subject}\n${text}\n---\n`);
  },
};
