import * as z from 'zod/mini';

export const textOf = (min: number, max: number): z.ZodMiniString<string> =>
  z.string().check(z.minLength(min), z.maxLength(max));

export const intOf = (min: number, max: number): z.ZodMiniNumberFormat => z.int().check(z.gte(min), z.lte(max));

export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const daySchema = z.iso.date().check(z.regex(/^(19|2\d)/));
export const clockSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export const instantSchema = intOf(Date.UTC(1899, 11, 30), Date.UTC(3000, 0, 2));
