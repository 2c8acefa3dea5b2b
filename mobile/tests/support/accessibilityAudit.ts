// Checks a rendered tree by the rules that VoiceOver and TalkBack apply to native views.
import type { screen } from '@testing-library/react-native';

type Element = typeof screen.root;

type Context = {
  /** The nearest ancestor that is one screen-reader stop. */
  accessibleAncestor?: Element;
  isHidden?: boolean;
  isInsideText?: boolean;
};

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function getHostType({ type }: Element): string | undefined {
  return typeof type === 'string' ? type : undefined;
}

function getRole(element: Element): string | undefined {
  const implicitRole = getHostType(element) === 'TextInput' ? 'textbox' : undefined;
  return element.props.role ?? element.props.accessibilityRole ?? implicitRole;
}

function getText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getName(element: Element): string {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return (label ?? getText(element)).trim();
}

function isControl(element: Element): boolean {
  const { onClick, onPress, onAccessibilityAction } = element.props;
  return (
    getHostType(element) === 'TextInput' || Boolean(onClick ?? onPress ?? onAccessibilityAction)
  );
}

function hidesSubtree({ props }: Element): boolean {
  return props['aria-hidden'] === true || props.importantForAccessibility === 'no-hide-descendants';
}

/** A touch-only target is allowed where an exposed control does the same. */
function hasExposedEquivalent(element: Element, { accessibleAncestor }: Context): boolean {
  const isScrim = element.children.length === 0 || getText(element) === '';
  const wrapsInput =
    element.findAll((node: Element) => getHostType(node) === 'TextInput').length > 0;
  const isAdjustablePart = accessibleAncestor && getRole(accessibleAncestor) === 'adjustable';
  return (isScrim && hidesSubtree(element)) || wrapsInput || Boolean(isAdjustablePart);
}

function findControlProblem(element: Element, context: Context): string | undefined {
  if (element.props.accessible === false) {
    return hasExposedEquivalent(element, context) ? undefined : 'control is not accessible';
  }
  if (context.isHidden || hidesSubtree(element)) return 'control is hidden';
  if (context.accessibleAncestor) return 'control is inside an accessible element';

  const role = getRole(element);
  const checked = element.props['aria-checked'] ?? element.props.accessibilityState?.checked;
  if (!role) return 'control has no role';
  if (!/[\p{L}\d]/u.test(getName(element))) return 'control has no name';
  if (CHECKABLE_ROLES.includes(role) && checked === undefined) return 'control has no state';
  return undefined;
}

function findProblem(element: Element, context: Context): string | undefined {
  if (isControl(element)) return findControlProblem(element, context);
  const isStop = element.props.accessible === true && !context.isHidden && !hidesSubtree(element);
  // TalkBack stops on both elements, and reads the inner one twice.
  if (isStop && context.accessibleAncestor) return 'accessible element is nested';
  return undefined;
}

/** Returns one line for each violation under `node`. */
export function listViolations(node: Element | string, context: Context = {}): string[] {
  if (typeof node === 'string') {
    return context.isInsideText ? [] : [`string is outside a Text: "${node}"`];
  }
  const listChildViolations = (childContext: Context): string[] =>
    node.children.flatMap((child: Element | string) => listViolations(child, childContext));
  if (!getHostType(node)) return listChildViolations(context);

  const problem = findProblem(node, context);
  return [
    ...(problem ? [`${problem}: "${getName(node)}"`] : []),
    ...listChildViolations({
      accessibleAncestor: node.props.accessible === true ? node : context.accessibleAncestor,
      isHidden: context.isHidden || hidesSubtree(node),
      isInsideText: getHostType(node) === 'Text',
    }),
  ];
}
