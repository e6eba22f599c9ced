import './shared/settings';

export { cancelParse, parseText } from './parse/parse-text';
export { requestCode } from './sign-in/request-code';
export { verifyCode } from './sign-in/verify-code';
export * from './account';
export * from './calendar';
