// A Babel plugin. Metro resolves `import()` itself, and Jest's sandbox cannot.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      const [name] = path.node.arguments;
      path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});
