const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A build can hand the app another Notifier or a Billing by naming its own bindings module.
const ownBindings = process.env.DAYLEAF_BINDINGS;
if (ownBindings) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === '@/modules/bindings' ? path.resolve(ownBindings) : name, platform);
}

module.exports = config;
