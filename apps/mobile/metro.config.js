const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(module.path)

// A module runs when it is first used, so the app starts without most of them.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

config.resolver.resolveRequest = (context, name, platform) => {
  // Once inlined, an import can pass for a `require` and bring a second copy.
  const isESMImport =
    context.isESMImport || context.originModulePath.endsWith('.mjs')
  return context.resolveRequest({ ...context, isESMImport }, name, platform)
}

module.exports = config
