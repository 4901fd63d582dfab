/**
 * Tarjan's strongly connected components, worked out on demand. Two nodes get
 * the same number exactly when each can be reached from the other.
 */
export function componentFinder(successors: (node: number) => number[]) {
  const arrival = new Map<number, number>();
  const component = new Map<number, number>();
  const unassigned: number[] = [];

  function visit(node: number): number {
    const arrived = arrival.size;
    const depth = unassigned.length;
    let earliest = arrived;
    arrival.set(node, arrived);
    unassigned.push(node);
    for (const next of successors(node)) {
      if (!component.has(next))
        earliest = Math.min(earliest, arrival.get(next) ?? visit(next));
    }
    if (earliest === arrived) {
      for (const member of unassigned.splice(depth))
        component.set(member, arrived);
    }
    return earliest;
  }

  return (node: number) => {
    if (!arrival.has(node)) visit(node);
    return component.get(node);
  };
}
