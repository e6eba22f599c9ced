// oauth2-mock-server runs the code flow and checks PKCE. The hooks add what Google's web-server flow documents.
import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { accountOf, endGrant, holderOf } from './accounts';
import { GOOGLE_URL, OAUTH_CLIENT } from './settings';

const escapeHtml = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export function consentPage(query: URLSearchParams): string {
  const hidden = [...query].map(
    ([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  const scopes = (query.get('scope') ?? '').split(' ').map(escapeHtml);
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Local calendar account</title>
    <form action="/authorize" style="font: 16px/2 system-ui; max-width: 24em; margin: 2em auto">
      <h1>Local calendar account</h1>
      <p>This stands in for Google. Any address will do, and it is forgotten when the server stops.</p>
      ${hidden.join('')}
      <p><label>Address <input name="address" value="you@calendar.test"></label></p>
      ${scopes.map((scope) => `<label><input type="checkbox" name="granted" value="${scope}" checked> ${scope.split('/').at(-1)}</label><br>`).join('')}
      <p><button>Allow</button> <button name="denied" value="yes">Cancel</button></p>
    </form>`;
}

export async function oauthHandler(): Promise<RequestListener> {
  const { OAuth2Issuer, OAuth2Service } = await import('oauth2-mock-server');
  const issuer = new OAuth2Issuer();
  issuer.url = GOOGLE_URL;
  await issuer.keys.generate('ES256');
  const service = new OAuth2Service(issuer);
  const consents = new Map<string, Record<string, any>>();

  service.on('beforeAuthorizeRedirect', ({ url }, { query }) => {
    if (query.client_id !== OAUTH_CLIENT.id || query.redirect_uri !== OAUTH_CLIENT.redirectUrl) {
      throw new Error('redirect_uri_mismatch');
    }
    if (!query.denied) return consents.set(url.searchParams.get('code'), query);
    url.searchParams.delete('code');
    url.searchParams.set('error', 'access_denied');
  });

  function grantFor(request: Record<string, string>) {
    const { code = '', refresh_token = '' } = request;
    if (request.grant_type === 'refresh_token') {
      const account = holderOf('refreshTokens', refresh_token);
      return account && { account, scope: account.refreshTokens.get(refresh_token)!, isOffline: false };
    }
    const consent = consents.get(code);
    consents.delete(code);
    // The mock checks a verifier only where one is sent.
    if (!consent || !request.code_verifier || request.redirect_uri !== consent.redirect_uri) return undefined;
    const account = accountOf(consent.address);
    const isAsked = account.refreshTokens.size === 0 || /\bconsent\b/.test(consent.prompt);
    return {
      account,
      scope: [consent.granted].flat().join(' '),
      isOffline: consent.access_type === 'offline' && isAsked,
    };
  }

  service.on('beforeResponse', (response, { body }) => {
    if (body.client_id !== OAUTH_CLIENT.id || body.client_secret !== OAUTH_CLIENT.secret) {
      return Object.assign(response, { statusCode: 401, body: { error: 'invalid_client' } });
    }
    const grant = grantFor(body);
    if (!grant) return Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } });
    const { account, scope, isOffline } = grant;
    const [access_token, refresh_token] = [`access-${randomUUID()}`, `refresh-${randomUUID()}`];
    account.accessTokens.set(access_token, scope);
    if (isOffline) account.refreshTokens.set(refresh_token, scope);
    response.body = {
      access_token,
      expires_in: 3599,
      token_type: 'Bearer',
      scope,
      ...(isOffline && { refresh_token }),
    };
  });

  service.on('beforeRevoke', (response, { query }) => {
    const account = holderOf('refreshTokens', query.token) ?? holderOf('accessTokens', query.token);
    if (!account) response.statusCode = 400;
    else if (account.isRevokingDown) response.statusCode = 503;
    else endGrant(account);
  });

  return service.requestHandler;
}
