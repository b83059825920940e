const { ICON_NAMES } = require('../../constants/icons.js');

const ICON_HOLDER = /icons?$/i;

/** The name under which a value is passed, kept or returned, seen through `a ? b : c` and tables. */
function holdersOf(node) {
  const { parent } = node;
  switch (parent.type) {
    case 'ConditionalExpression':
      return parent.test === node ? [] : holdersOf(parent);
    case 'LogicalExpression':
    case 'JSXExpressionContainer':
    case 'ObjectExpression':
    case 'ArrowFunctionExpression':
      return holdersOf(parent);
    case 'Property':
      return parent.value === node ? [parent.key.name, ...holdersOf(parent)] : [];
    case 'JSXAttribute':
      return [parent.name.name === 'name' ? parent.parent.name.name : parent.name.name];
    case 'AssignmentPattern':
      return [parent.left.name];
    case 'VariableDeclarator':
      return [parent.id.name];
    default:
      return [];
  }
}

/** An ESLint rule: an icon that is not listed is not in the font, and would be drawn as "?". */
module.exports = {
  meta: { messages: { unlisted: 'Add "{{name}}" to constants/icons.js.' } },
  create: (context) => ({
    Literal(node) {
      const name = node.value;
      if (typeof name !== 'string' || /\s/.test(name) || ICON_NAMES.includes(name)) return;
      if (name.endsWith('-outline') || holdersOf(node).some((one) => ICON_HOLDER.test(one))) {
        context.report({ node, messageId: 'unlisted', data: { name } });
      }
    },
  }),
};
