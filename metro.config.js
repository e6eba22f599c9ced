const path = require('node:path');
const { getConfig } = require('expo/config');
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

// The web bundle inlines the app config, so a cached module would carry one build's settings into the next.
const { version, extra } = getConfig(__dirname, { skipPlugins: true }).exp;
config.cacheVersion = JSON.stringify({ version, extra });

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
