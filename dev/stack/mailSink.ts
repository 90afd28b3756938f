import {once} from 'node:events';
import getPort from 'get-port';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Stop} from './processes';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSink {
  port: number;
  mails: ReceivedMail[];
  stop: Stop;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startMailSink(): Promise<MailSink> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        mails.push({
          to: envelope.rcptTo[0].address,
          subject,
          text,
          html: html || '',
        });
        callback();
      }, callback);
    },
  });
  const port = await getPort();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    port,
    mails,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
