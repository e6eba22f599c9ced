import { withCloud } from './connection';

const PATIENCE_MS = 5000;

export async function askAfterAccount(uid: string): Promise<'there' | 'deleted' | 'no-answer'> {
  const user = await withCloud(({ db, firestore }) => firestore.getDoc(firestore.doc(db, 'users', uid)), PATIENCE_MS);
  if (!user.ok) return 'no-answer';
  return user.value.exists() ? 'there' : 'deleted';
}
