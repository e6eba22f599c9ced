export interface Calendar {
  entry: { id: string; summary: string; accessRole: string; [field: string]: unknown };
  events: Map<string, any>;
}

export interface Account {
  address: string;
  calendars: Calendar[];
  /** Each live token's scopes. */
  accessTokens: Map<string, string>;
  refreshTokens: Map<string, string>;
  /** Failures for Dayleaf's next requests. One with `afterWork` is sent although the request was carried out. */
  faults: { status: number; reason?: string; domain?: string; method?: string; afterWork?: boolean }[];
  /** Dayleaf's requests, as "METHOD path". */
  requests: string[];
  isRevokingDown: boolean;
}

const accounts = new Map<string, Account>();

export function newCalendar(entry: Partial<Calendar['entry']> & { id: string }): Calendar {
  const defaults = { summary: entry.id, accessRole: 'owner', backgroundColor: '#4285f4', selected: true };
  return { entry: { ...defaults, ...entry }, events: new Map() };
}

/** Any address has an account, with its primary calendar. */
export function accountOf(address: string): Account {
  if (!accounts.has(address)) {
    accounts.set(address, {
      address,
      calendars: [newCalendar({ id: address, primary: true })],
      accessTokens: new Map(),
      refreshTokens: new Map(),
      faults: [],
      requests: [],
      isRevokingDown: false,
    });
  }
  return accounts.get(address)!;
}

export function holderOf(kind: 'accessTokens' | 'refreshTokens', token: string): Account | undefined {
  return [...accounts.values()].find((account) => account[kind].has(token));
}

/** Google ends the whole grant, whichever of its tokens is revoked. */
export function endGrant(account: Account): void {
  account.accessTokens.clear();
  account.refreshTokens.clear();
}
