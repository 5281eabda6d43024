/** jest cannot run `import()`, so there it becomes a `require` in a promise. */
const importByRequire = ({ template, types }) => ({
  visitor: {
    CallExpression(path) {
      if (!types.isImport(path.node.callee)) return
      const [source] = path.node.arguments
      path.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${source}))`,
      )
    },
  },
})

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test') ? [importByRequire] : [],
})
