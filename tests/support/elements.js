export function findParentView(element) {
  return element.parent.type === 'View' ? element.parent : findParentView(element.parent);
}
