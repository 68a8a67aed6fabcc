import typescript from 'typescript';

const { TypeFlags } = typescript;

const SHOWN_AS_TEXT = TypeFlags.StringLike | TypeFlags.NumberLike;

function canBeText(type) {
  const options = type.isUnion() ? type.types : [type];
  const has = flags => options.some(option => option.flags & flags);
  // Only `ReactNode` also allows a bigint. What it holds is checked where it is passed in.
  return has(SHOWN_AS_TEXT) && !has(TypeFlags.BigInt);
}

function isInsideText({ parent }) {
  if (!parent) return false;
  if (parent.type !== 'JSXElement') return isInsideText(parent);
  const { name } = parent.openingElement;
  return /(Text|TSpan)$/.test((name.property ?? name).name);
}

/** A lint rule. A browser shows a stray string or 0; a phone drops it, with an error. */
export const textInsideText = {
  meta: { type: 'problem', messages: { stray: 'On a phone, text must be inside AppText.' } },
  create(context) {
    const check = node => isInsideText(node) || context.report({ node, messageId: 'stray' });
    const typeOf = context.sourceCode.parserServices.getTypeAtLocation;
    return {
      // JSX drops white space only if it spans lines.
      JSXText: node => /^\s*\n\s*$/.test(node.value) || check(node),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer': node =>
        canBeText(typeOf(node.expression)) && check(node),
    };
  },
};
