export { deleteAccount } from './delete-account';
export { finishDeletions } from './finish-deletions';
