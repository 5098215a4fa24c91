import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { invariant, retry } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** A real SMTP server on this computer that keeps what it receives, newest first, and sends nothing on. */
export async function startInbox() {
  const mails: Mail[] = [];
  let down = false;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, done) =>
      done(
        down
          ? Object.assign(new Error(`Try ${address} again later`), {
              responseCode: 451,
            })
          : null,
      ),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        mails.unshift({
          to: envelope.rcptTo[0].address,
          subject,
          text,
          html: html || '',
        });
        done();
      }, done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    mails,
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** While down, it turns every mail away. */
    setDown: (isDown: boolean) => (down = isDown),
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

/** Waits for the `nth` mail to an address whose subject fits, and reads its code. */
export const codeFrom = (
  readMails: () => Mail[] | Promise<Mail[]>,
  address: string,
  subject: RegExp,
  nth = 1,
) =>
  retry(
    async () => {
      const code = (await readMails())
        .filter(mail => mail.to === address && subject.test(mail.subject))
        .at(-nth)
        ?.text.match(/^\d{4} \d{4}$/m);
      invariant(code, `No mail ${subject} has come for ${address}`);
      return code[0];
    },
    { retries: 1000, delay: 30 },
  );
