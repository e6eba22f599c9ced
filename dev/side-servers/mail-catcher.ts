import { randomBytes } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST, INBOX_PORT, INBOX_URL, SMTP_PORT } from '../local-cloud/addresses';
import { serveOnLoopback, type SideServer, type Stop } from '../local-cloud/side-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

/** Mail to the tests' addresses stays out of the terminal. */
const TESTS_DOMAIN = '@dayleaf.test';

const newestFirst: CaughtMail[] = [];

async function catchMail(): Promise<Stop> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          newestFirst.unshift({ to, subject, text, receivedAt: new Date().toLocaleTimeString() });
          if (!to.endsWith(TESTS_DOMAIN)) console.log(`Mail to ${to}: ${subject}`);
        }
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve, reject) => server.on('error', reject).listen(SMTP_PORT, HOST, resolve));
  return () => new Promise<void>((resolve) => server.close(resolve));
}

/** `/` is a page for people; `/mail?to=ADDRESS` is JSON for tests. */
const showInbox: RequestListener = (request, response) => {
  const { pathname, searchParams } = new URL(request.url ?? '/', INBOX_URL);
  if (pathname === '/mail') {
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(newestFirst.filter(({ to }) => to === searchParams.get('to'))));
    return;
  }
  const heading = `Dayleaf's local inbox. ${newestFirst.length ? 'Newest first.' : 'Sign-in codes will appear here.'}`;
  const letters = newestFirst.map((mail) => `${mail.subject}\nTo ${mail.to} at ${mail.receivedAt}\n\n${mail.text}`);
  response.writeHead(200, { 'Content-Type': 'text/plain; charset=utf-8', Refresh: '3' });
  response.end([heading, ...letters].join(`\n${'─'.repeat(60)}\n`));
};

export default {
  settings: { MAIL_FROM: 'Dayleaf <codes@dayleaf.test>' },
  secrets: { SMTP_URL: `smtp://${HOST}:${SMTP_PORT}`, CODE_SECRET: randomBytes(32).toString('hex') },
  async start() {
    const stops = [await catchMail(), await serveOnLoopback(INBOX_PORT, showInbox)];
    return () => Promise.all(stops.map((stop) => stop()));
  },
} satisfies SideServer;
