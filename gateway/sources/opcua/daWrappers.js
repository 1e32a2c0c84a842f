// How each DA-to-UA wrapper spells an OPC DA item id as the string identifier of a node id.

export const DA_WRAPPERS = {
  kepware: (itemId) => itemId,
  uaGateway: (itemId) => itemId.replaceAll('/', '//'),
  opcFoundation: (itemId) => `0:${itemId.replace(/[&?]/g, '&$&')}`,
};

/** Returns the parts of the node id under which the source's wrapper serves `tagPath`. */
export function parseTagPath(tagPath, { wrapper, namespace, prefix = '' }) {
  return { namespace, type: 's', identifier: DA_WRAPPERS[wrapper](prefix + tagPath) };
}
