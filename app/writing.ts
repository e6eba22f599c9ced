// These share the rows and the item's fields. Whatever two late chunks share would load at start, so they are one.
export { AddBar } from '@/components/capture/add-bar';
export { CaptureHistory } from '@/components/capture/capture-history';
export { CaptureResults } from '@/components/capture/capture-results';
export { PhotoPanel } from '@/components/photo/photo-panel';
export { default as EditorScreen } from './screens/editor-screen';
export { default as InboxScreen } from './screens/inbox-screen';
export { default as PhotoCheckScreen } from './screens/photo-check-screen';
