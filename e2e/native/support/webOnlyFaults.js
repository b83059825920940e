import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const isUpright = ({ type, props }) => type === 'RCTScrollView' && !props.horizontal;
// The stack navigator sets it on every platform.
const isKnown = (name) => name in styleAttributes || name === 'visibility';
const webUnit = /^(calc\(|-?[\d.]+(px|r?em|v[wh])$|fit-content$|fixed$|sticky$)/;

/** What a browser forgives and a phone does not, in a tree from `screen.toJSON()`. */
export function webOnlyFaults(node, { inText = false, inScroll = false } = {}) {
  if (typeof node === 'string') return inText ? [] : [`"${node}" outside a Text`];
  if (Array.isArray(node)) return node.flatMap((one) => webOnlyFaults(one, { inText, inScroll }));
  if (!node) return [];

  const { type, props, children } = node;
  const styles = [props.style].flat(Infinity).filter(Boolean).flatMap(Object.entries);
  const faults = styles
    .filter(([name, value]) => !isKnown(name) || webUnit.test(value))
    .map(([name, value]) => `style ${name}: ${value}`);
  if (inScroll && isUpright(node) && props.renderItem) faults.push('a list inside a scroll view');
  return faults.concat(
    webOnlyFaults(children, {
      inText: type === 'Text',
      inScroll: type !== 'Modal' && (inScroll || isUpright(node)),
    }),
  );
}
