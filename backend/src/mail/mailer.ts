import { createTransport } from 'nodemailer';
import { LoggableError } from '../logging';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(letter: Letter): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    // The defaults would let a silent server hold a worker for ten minutes.
    { url, connectionTimeout: 10_000, socketTimeout: 30_000 },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  return {
    async send(letter) {
      await transport
        .sendMail(letter)
        .catch(({ code, command, responseCode }) => {
          // The server's own words may quote the address, and this error is logged and kept with the job.
          throw new LoggableError(
            `SMTP failed: ${JSON.stringify({ code, command, responseCode })}`,
          );
        });
    },
  };
}
