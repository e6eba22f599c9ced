import type { IncomingMessage, RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { accountOf, holderOf } from './accounts';
import { answer, failure, type Reply } from './calendar-api';
import { consentPage, oauthHandler } from './oauth';
import { OWNER_ACTIONS } from './owner';
import { GOOGLE_URL } from './settings';

function serveApi({ method = 'GET', headers }: IncomingMessage, url: URL, body: unknown): Reply {
  const token = headers.authorization?.replace('Bearer ', '') ?? '';
  const account = holderOf('accessTokens', token);
  if (!account) return failure(401, 'authError');
  account.requests.push(`${method} ${url.pathname}`);
  const fault = (account.faults[0]?.method ?? method) === method ? account.faults.shift() : undefined;
  const work = () => answer(account, account.accessTokens.get(token)!, method, url, body);
  if (!fault) return work();
  if (fault.afterWork) work();
  return failure(fault.status, fault.reason, fault.domain);
}

function serveOwner({ address, action, values }: any): Reply {
  const act: (...all: any[]) => unknown = OWNER_ACTIONS[action as keyof typeof OWNER_ACTIONS];
  return [200, act(accountOf(address), ...values) ?? null];
}

/** Google's consent page, OAuth endpoints and Calendar API on one port, with `/owner` for tests. */
export async function googleHandler(): Promise<RequestListener> {
  const serveOauth = await oauthHandler();
  return async (request, response) => {
    const url = new URL(request.url ?? '/', GOOGLE_URL);
    if (url.pathname === '/consent') {
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end(consentPage(url.searchParams));
    }
    if (!/^\/(calendar\/v3\/|owner$)/.test(url.pathname)) return serveOauth(request, response);
    const [status, reply] = await text(request)
      .then((sent) => JSON.parse(sent || '{}'))
      .then((body) => (url.pathname === '/owner' ? serveOwner(body) : serveApi(request, url, body)))
      .catch((error) => failure(500, String(error)));
    response
      .writeHead(status, reply === undefined ? {} : { 'Content-Type': 'application/json' })
      .end(JSON.stringify(reply));
  };
}
