import type { ModelPrompt } from '@/core/language-model/prompt';
import type { LanguageModel } from '@/core/language-model/read-with-model';

type Schema = ModelPrompt['schema'];

/** The library names each object type by its title, and the system refuses two types of one name. */
function withTitles(schema: Schema): Schema {
  let count = 0;
  return JSON.parse(JSON.stringify(schema), (_, part: Schema | null) =>
    part?.type === 'object' ? { title: `Part${(count += 1)}`, ...part } : part,
  );
}

/** Apple's on-device model. Null before iOS 26, and while Apple Intelligence is off or still downloading. */
export async function builtInModel(): Promise<LanguageModel | null> {
  const { AppleFoundationModels } = await import('@react-native-ai/apple');
  if (!AppleFoundationModels.isAvailable()) return null;
  return async ({ messages, schema }) => {
    const parts = await AppleFoundationModels.generateText(messages, { schema: withTitles(schema) });
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  };
}
