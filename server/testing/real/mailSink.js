import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { atEnd } from './cleanUp.js';
import { freePort } from './freePort.js';

/** An SMTP server on loopback that keeps each `{ to, subject, text, html }`, and can be stopped. */
export async function startMailSink() {
  const port = await freePort();
  const mails = [];
  const options = {
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      const keep = ({ subject, text, html }) =>
        mails.push({ to: envelope.rcptTo[0].address, subject, text, html });
      simpleParser(stream)
        .then(keep)
        .then(() => done(), done);
    },
  };
  let server;
  const sink = {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    async start() {
      // A sender that is killed resets its connection, which is no fault of the sink.
      server = new SMTPServer(options).on('error', () => {});
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  await sink.start();
  atEnd(sink.stop);
  return sink;
}
