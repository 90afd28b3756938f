import {useEffect, useState, type ReactElement} from 'react';
import type {ReceivedMail} from '../stack/mailSink';

const POLL_INTERVAL_MS = 2000;

export function MailList(): ReactElement {
  const [mails, setMails] = useState<ReceivedMail[]>([]);
  useEffect(() => {
    const timer = setInterval(
      async () => setMails(await (await fetch('/mail')).json()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  if (mails.length === 0) {
    return <p>No mail has been sent.</p>;
  }
  return (
    <>
      {mails.map((mail, index) => (
        <details key={index}>
          <summary>{`${mail.to}: ${mail.subject}`}</summary>
          <pre>{mail.text}</pre>
        </details>
      ))}
    </>
  );
}
