import { defineJsonSecret } from 'firebase-functions/params';
import * as z from 'zod/mini';
import type { LanguageModel } from '@/core/language-model/read-with-model';
import { parseJson } from '@/core/model/parsing';

/** The operator's own server, or `{}` for none. */
export const LANGUAGE_MODEL = defineJsonSecret<unknown>('LANGUAGE_MODEL');

const settingsSchema = z.partial(z.strictObject({ url: z.url(), model: z.string(), apiKey: z.string() }));
const completionSchema = z.object({ choices: z.array(z.object({ message: z.object({ content: z.string() }) })) });

/** Speaks llama.cpp's chat-completions protocol. */
export function operatorsModel(signal: AbortSignal): LanguageModel | null {
  const { url, model, apiKey } = settingsSchema.parse(LANGUAGE_MODEL.value());
  if (!url) return null;
  return async ({ messages, schema }) => {
    const response = await fetch(url, {
      method: 'POST',
      signal,
      headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify({
        model,
        messages,
        temperature: 0,
        response_format: { type: 'json_schema', json_schema: { name: 'items', strict: true, schema } },
      }),
    });
    const reply = completionSchema.safeParse(parseJson(await response.text())).data?.choices[0];
    if (!reply) throw new Error(`The language model gave no completion (HTTP ${response.status}).`);
    return reply.message.content;
  };
}
