// What a build takes from .env or the shell. .env.example describes each setting.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_SETTINGS = ['DAYLEAF_FIREBASE_API_KEY', 'DAYLEAF_FIREBASE_PROJECT_ID', 'DAYLEAF_FIREBASE_APP_ID'];

/** The manual's page is the policy's only text. */
function privacyPolicy(operator) {
  const page = readFileSync(path.join(__dirname, 'docs/privacy.md'), 'utf8').replace(/^# .*|<!--.*-->/g, '');
  const sections = page.split(/^(?=## )/m).map((section) => ({
    heading: /^## (.*)/.exec(section)?.[1],
    text: section.replace(/^## .*/, '').trim(),
  }));
  return operator ? [...sections, { heading: 'Who we are', text: operator }] : sections;
}

/** The `extra` of the app config. */
function buildSettings(env) {
  const firebase = {
    apiKey: env.DAYLEAF_FIREBASE_API_KEY,
    projectId: env.DAYLEAF_FIREBASE_PROJECT_ID,
    appId: env.DAYLEAF_FIREBASE_APP_ID,
    region: env.DAYLEAF_FIREBASE_REGION || 'us-central1',
    emulatorHost: env.DAYLEAF_EMULATOR_HOST || undefined,
  };
  return {
    firebase: firebase.projectId ? firebase : undefined,
    hasCloudModel: env.DAYLEAF_LANGUAGE_MODEL === 'true',
    privacyPolicy: privacyPolicy(env.DAYLEAF_OPERATOR),
  };
}

/** Why these settings can't make a release, if they can't. */
function releaseFault(env) {
  const missing = PROJECT_SETTINGS.filter((name) => !env[name]);
  if (env.DAYLEAF_NO_CLOUD === 'true') {
    if (missing.length === PROJECT_SETTINGS.length) return undefined;
    return 'This release build has both a Firebase project and DAYLEAF_NO_CLOUD=true. Remove one from .env or the shell.';
  }
  if (missing.length === 0) return undefined;
  return (
    `This release build lacks ${missing.join(', ')}, so it would have no sign-in, photos or sync. ` +
    'Copy .env.example to .env and fill it in, or set DAYLEAF_NO_CLOUD=true there to build without the cloud.'
  );
}

module.exports = { PROJECT_SETTINGS, buildSettings, releaseFault };
