import { anyOf } from '../text/patterns';

/** A number after one of these labels something: "Room 12", "Years 3-6". */
export const NUMBER_LABEL = anyOf`
  rooms?, rm, suite, ste, apt, apartment, flat, units?, floors?, levels?, layers?, building, bldg, block, gate, terminal,
  platform, track, carriage, zones, nights:, seats?, row, bay, ward, court, pitch, field, lane, studio, screen, route, highway, junction, exit, zone,
  years?, yrs?, grades?, std, term, quarter, tables, beds, stage, phase, sprint, season, episode, series, chapters?, ch, pages?, pp?, pg,
  sections?, questions?, problems, exercises, paper, part, step, module, volume, vol, version, ver, ios, windows,
  python, ages?, aged, size, number, ref, reference, id, code, pin, passcode, ext, extn, extension, box, channel,
  district, troop, teams, groups, under, table( for)?, (party|teams|groups) of, top, locker, lot, rink, diamond`;

/** These label a long number, but may be followed by an hour: "flight 1245", "flight 6:15". */
export const SERIAL_LABEL = anyOf`
  flight, order, invoice, ticket, form, account, acct, ending( in)?, train, policy, case, claim, po, pr, bus, issue, bug, boeing, vat`;

/** A number before one of these measures or counts it. */
export const MEASURE = anyOf`
  inch(es)?, ft, feet, foot, yards?, miles?, mi, km, k, cm, mm, met(er|re)s?, kg, kilos?, g, grams?, mg, ml, l,
  lit(er|re)s?, lbs?, pounds?, oz, ounces?, cups?, tsp, tbsp, gal(lons?)?, pints?, dozen, percent, degrees?, gb, mb, tb,
  dollars?, bucks, quid, euros?, rupees, cents?, pence, usd, gbp, eur, each, per, million, thousand, stars?, points?,
  people, persons?, ppl, pax, guests?, adults?, kids, children, players, students, tickets, copies, pages, items,
  (years?|yrs?)[ -]olds?, a[ -]side, price, off`;

export const STREET = anyOf`
  Street, St, Road, Rd, Avenue, Ave, Lane, Ln, Drive, Boulevard, Blvd, Way, Close, Court, Place, Terrace, Crescent,
  Square, Gardens, Parade, Highway, Hwy, Parkway, Pde, Tce, Cres, Ct, Pl, Grove, Mews`;

/** A number after one of these is a chapter and verse, where its minutes are no round time. */
export const SCRIPTURE = anyOf`
  genesis, exodus, psalms?, proverbs, isaiah, matthew, mark, luke, john, acts, romans, surah, verses?`;

/** Things named after the sun or sitting, which are not Sunday and Saturday. */
export const AFTER_SUN = anyOf`
  cream, screen, block, hats?, lotion, glasses, tan, beds?, loungers?, shades?, room, dried, protection, safe, visor,
  valley, salutations?, is (out|shining)`;
export const AFTER_SAT = anyOf`
  nav, navs, down, prep, tests?, exams?, scores?, tutor(ing)?, registration, phone, is (on )?\w+day`;

/** "May" and "march" before one of these are verbs. */
export const AFTER_MODAL = anyOf`
  be, have, not, need, want, also, still, apply, take, come, bring, wear, arrive, attend, get, go`;

export const MONEY_WORD = anyOf`
  pay, paid, owes?, costs?, price, total, transfer, venmo, refund, fee, balance, amount, only`;

/** An ordinal before one of these ranks it. */
export const RANKED = anyOf`
  grade(rs?)?, floor, year, form, place, period, quarter, annual, edition, century, draft, dose, attempt, xi`;
