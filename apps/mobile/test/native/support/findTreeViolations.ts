interface HostNode {
  type: string;
  props: Record<string, unknown>;
  children: (HostNode | string)[] | null;
}

/** Lists what a browser accepts in a host tree but a phone does not. */
export function findTreeViolations(node: HostNode | string, ancestors: HostNode[] = []): string[] {
  if (typeof node === 'string')
    return ancestors.at(-1)?.type === 'Text' ? [] : [`String outside <Text>: text=${node}`];

  // VoiceOver treats an accessible view as one element, so it cannot focus a control inside one.
  const isControl = node.type === 'TextInput' || (node.props.accessible && node.props.onClick);
  if (isControl && ancestors.some((ancestor) => ancestor.props.accessible))
    return [`Control inside an accessible view: label=${String(node.props.accessibilityLabel)}`];

  const childAncestors = node.type === 'Modal' ? [node] : [...ancestors, node];
  return (node.children ?? []).flatMap((child) => findTreeViolations(child, childAncestors));
}
