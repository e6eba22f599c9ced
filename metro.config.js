const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A build can hand the app another Notifier or a Billing by naming its own bindings module.
const ownBindings = process.env.DAYLEAF_BINDINGS;
if (ownBindings) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === '@/modules/bindings' ? path.resolve(ownBindings) : name, platform);
}

// The web bundle inlines the app config, so a cached module would carry one build's Firebase settings into the next.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => /^DAYLEAF_(FIREBASE|EMULATOR)_/.test(name))
    .sort(),
);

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
