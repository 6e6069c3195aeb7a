import { setTimeout as sleep } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { sendNextMail } from './outbox.js';

const IDLE_MS = 250;
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

/** Keeps emptying the outbox over SMTP. Answers a function that stops after the current mail. */
export function startMailer(ctx) {
  const transport = nodemailer.createTransport({ url: ctx.config.smtpUrl, ...TIMEOUTS });
  let running = true;

  const loop = (async () => {
    while (running) {
      const sent = await sendNextMail(ctx, transport).catch((err) => {
        ctx.log.warn({ err }, 'outbox not reachable');
      });
      if (!sent) await sleep(IDLE_MS);
    }
    transport.close();
  })();

  return () => {
    running = false;
    return loop;
  };
}
