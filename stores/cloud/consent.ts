import type { CloudSource } from '@/core/cloud/parse';
import { currentPlan } from '../plan/plan-store';
import { saveSettings } from '../plan/save';
import { ask } from '../question-store';

const NOUNS: Record<CloudSource['kind'], string> = { text: 'text', photo: 'photo', pdf: 'PDF' };

/** Asks each time, until the answer is "always". */
export async function askConsent(kind: CloudSource['kind'], fileName?: string): Promise<boolean> {
  if (currentPlan().settings.cloudConsent) return true;
  const answer = await ask({
    title: `Send this ${NOUNS[kind]} to the cloud?`,
    message: `Dayleaf’s server gets ${fileName ? `“${fileName}”` : `this ${NOUNS[kind]}`} with your time zone, language and region, reads it, and keeps none of it.`,
    answers: ['Send once', 'Always allow', 'Not now'],
    linksPrivacyPolicy: true,
  });
  if (answer === 'Always allow') await saveSettings({ cloudConsent: true });
  return answer === 'Send once' || answer === 'Always allow';
}
