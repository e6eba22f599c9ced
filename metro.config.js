const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { releaseFault } = require('./build-settings');

// Every release is bundled here, an IDE's too. The app config can't tell a release, and is first read before .env.
const fault = process.env.NODE_ENV === 'production' && releaseFault(process.env);
if (fault) throw new Error(fault);

const config = getDefaultConfig(__dirname);

// A build can hand the app another Notifier or a Billing by naming its own bindings module.
const ownBindings = process.env.DAYLEAF_BINDINGS;
if (ownBindings) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === '@/modules/bindings' ? path.resolve(ownBindings) : name, platform);
}

// One module of the web bundle has the app config inlined. Cached, it would carry one build's settings into the next.
const holdsAppConfig = ({ output }) => output.some(({ data }) => /"slug\\?":/.test(data.code));
config.cacheStores = config.cacheStores.map((store) => ({
  get: (key) => store.get(key),
  set: (key, module) => (holdsAppConfig(module) ? undefined : store.set(key, module)),
  clear: () => store.clear(),
}));
config.cacheVersion = 'without-app-config';

// A module runs when first used, not at start. Web only, since it changes the order of side effects
// and no test runs a phone's bundle.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// The app imports nothing from these, and Metro would otherwise watch every file in them.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]functions[\\/]node_modules[\\/]/,
  /[\\/]\.build[\\/]/,
].flat();

module.exports = config;
