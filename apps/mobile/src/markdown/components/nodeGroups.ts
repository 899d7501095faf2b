import { shallowEqual } from 'react-redux';

/** Siblings render in memoized groups, so that an update skips a finished group as one element. */
export const GROUP_SIZE = 16;

export function splitIntoGroups<Node>(nodes: Node[]): Node[][] {
  return Array.from({ length: Math.ceil(nodes.length / GROUP_SIZE) }, (_, index) =>
    nodes.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE)
  );
}

export function areGroupPropsEqual(
  { nodes: previousNodes, ...previousProps }: { nodes: unknown[] },
  { nodes: nextNodes, ...nextProps }: { nodes: unknown[] }
): boolean {
  return (
    previousNodes.length === nextNodes.length &&
    previousNodes.every((node, index) => node === nextNodes[index]) &&
    shallowEqual(previousProps, nextProps)
  );
}
