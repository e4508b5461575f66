/** The two files that offer every component through a getter, all of which Metro would follow. */
const CATALOGUE = /react-native[\\/](index|Libraries[\\/]Animated[\\/]AnimatedExports)\.js$/

/** @param {import('@babel/core').NodePath} declaration */
function bindsReactNative({ node, parent }) {
  if (parent.type === 'ImportDeclaration') return parent.importKind !== 'type' && parent.source.value === 'react-native'
  const source = node.type === 'VariableDeclarator' && node.init?.type === 'CallExpression' && node.init.arguments[0]
  return !!source && source.type === 'StringLiteral' && source.value === 'react-native'
}

/**
 * A Babel plugin that keeps only the named exports of React Native, and fails the build of a file that uses another.
 * @param {unknown} _babel
 * @param {{ keep: string[] }} options
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = function trimReactNative(_babel, { keep }) {
  /** @param {import('@babel/core').NodePath} name */
  const isLeftOut = (name) => name.isIdentifier() && !keep.includes(name.node.name)

  /** @param {import('@babel/core').NodePath} name */
  function assertKept(name) {
    if (isLeftOut(name)) throw name.buildCodeFrameError(`Add ${name} to KEYBOARD_EXPORTS in babel.config.js.`)
  }

  return {
    visitor: {
      ObjectMethod(method, { filename = '' }) {
        if (method.node.kind === 'get' && CATALOGUE.test(filename) && isLeftOut(method.get('key'))) method.remove()
      },
      ImportSpecifier(specifier) {
        const isType = specifier.node.importKind === 'type'
        if (!isType && bindsReactNative(specifier)) assertKept(specifier.get('imported'))
      },
      // Compiled libraries hold the whole module in a variable.
      MemberExpression(member) {
        const { object } = member.node
        const declaration = object.type === 'Identifier' ? member.scope.getBinding(object.name)?.path : undefined
        if (declaration && !declaration.isImportSpecifier() && bindsReactNative(declaration)) {
          assertKept(member.get('property'))
        }
      },
    },
  }
}
