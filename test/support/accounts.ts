import { put } from '@/core/model/change';
import { connect } from '@/services/cloud/firebase';
import { accountRemote } from '@/services/sync/account-remote';
import { checkCode, sendCode, typeEmail } from '@/stores/account/sign-in';
import { signOut } from '@/stores/account/sign-out';
import { currentAccount } from '@/stores/cloud/account-store';
import { useSignInStore } from '@/stores/cloud/sign-in-store';
import { useNoticeStore } from '@/stores/notice-store';
import { allEntries } from '@/stores/plan/plan-store';
import { save } from '@/stores/plan/save';
import { useQuestionStore } from '@/stores/question-store';
import { anItem, TODAY } from './records';
import { MemoryServer } from './sync';

/**
 * Stands in for Firebase behind the app's real stores. An address's uid is its first word until it is deleted.
 * The test must mock the two modules whose functions this replaces.
 */
export function installCloud() {
  const cloud = { servers: {}, entitlements: {}, deleted: new Set(), calls: [], isOffline: false };
  cloud.serverOf = (uid) => (cloud.servers[uid] ??= new MemoryServer());
  cloud.functions = {
    requestCode: () => ({ resendAfterSec: 30 }),
    verifyCode({ email }) {
      const [name] = email.split('@');
      const uid = cloud.deleted.has(name) ? `new-${name}` : name;
      return { token: uid, account: { uid, email } };
    },
    deleteAccount: (_, uid) => cloud.deleted.add(uid) && null,
  };
  connect.cloud = cloud;
  accountRemote.mockImplementation(cloud.serverOf);
  connect.mockImplementation(async () => {
    let uid;
    const online = () =>
      connect.cloud.isOffline ? Promise.reject(new Error('offline')) : Promise.resolve(connect.cloud);
    return {
      currentUid: () => uid,
      signIn: async (token) => (uid = token),
      signOut: async () => (uid = undefined),
      failureOf: ({ message }) => ({ ok: false, reason: message }),
      async call(name, _access, request) {
        const { calls, functions } = await online();
        calls.push({ name, uid, request });
        return functions[name](request, uid);
      },
      firestore: {
        doc: (_db, _collection, id) => id,
        getDoc: (id) =>
          online().then(({ deleted, entitlements }) => ({
            exists: () => !deleted.has(id),
            data: () => entitlements[id],
          })),
      },
    };
  });
  return cloud;
}

export const pass = (seconds = 3) => jest.advanceTimersByTimeAsync(seconds * 1000);
export const titlesOf = (entries) => [...entries.values()].flatMap(({ record }) => record.title ?? []).sort();
export const titlesInView = () => titlesOf(allEntries());
export const notices = () => useNoticeStore.getState().notices.map(({ text }) => text);

/** Gives these answers to the questions that an action asks, and returns the questions. */
export async function answering(action, ...answers) {
  const asked = [];
  for (await pass(); useQuestionStore.getState().questions.length > 0; await pass()) {
    const [question] = useQuestionStore.getState().questions;
    expect(question.answers).toContain(answers[asked.length]);
    question.settle(answers[asked.push(question) - 1]);
  }
  await action;
  return asked;
}

export const add = (title) => answering(save(() => [put('items', anItem(title, TODAY))]));

export async function signInAs(name, ...answers) {
  typeEmail(`${name}@dayleaf.test`);
  await sendCode();
  useSignInStore.setState({ code: '123456' });
  return answering(checkCode(), ...answers);
}

export const signOutAnd = (answer) => answering(signOut(currentAccount().uid), answer);
