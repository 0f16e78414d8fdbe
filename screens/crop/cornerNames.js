/** Translation keys, in the order of a page's corners. */
export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];
