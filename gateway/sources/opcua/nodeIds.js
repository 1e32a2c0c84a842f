// Parses the text form of a node id (OPC UA Part 6). The library's own parser is not anchored:
// it reads "ns=2;s=A.ns=3;i=5" as "ns=3;i=5" and "i=12x" as "i=12", which are other nodes.
import { NodeId } from 'node-opcua-client';
import { ItemError } from '../../errors.js';

const NODE_ID_PATTERN = /^(?:ns=(\d{1,5});|nsu=([^;]+);)?([isgb])=(.+)$/s;
const MAX_NAMESPACE_INDEX = 0xffff;
const MAX_NUMERIC_IDENTIFIER = 0xffffffff;

const IDENTIFIER_TYPES = {
  i: {
    nodeIdType: NodeId.NodeIdType.NUMERIC,
    isValid: (text) => /^\d+$/.test(text) && Number(text) <= MAX_NUMERIC_IDENTIFIER,
    decode: Number,
  },
  s: { nodeIdType: NodeId.NodeIdType.STRING, isValid: () => true, decode: String },
  g: {
    nodeIdType: NodeId.NodeIdType.GUID,
    isValid: (text) => /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text),
    decode: String,
  },
  b: {
    nodeIdType: NodeId.NodeIdType.BYTESTRING,
    isValid: (text) => /^[A-Za-z0-9+/]+={0,2}$/.test(text),
    decode: (text) => Buffer.from(text, 'base64'),
  },
};

/** Returns `{ namespace, type, identifier }`, where `namespace` is an index or a URI. */
export function parseNodeId(address) {
  const [, index = 0, uri, type, identifier] = NODE_ID_PATTERN.exec(address) ?? [];
  if (!type || Number(index) > MAX_NAMESPACE_INDEX || !IDENTIFIER_TYPES[type].isValid(identifier)) {
    throw new ItemError('NOT_FOUND', 'The address is not a node id such as ns=2;s=Line1.Units.');
  }
  // The standard escapes only ";" and "%" in a namespace URI.
  const namespace = uri?.replace(/%3B|%25/gi, decodeURIComponent) ?? Number(index);
  return { namespace, type, identifier };
}

/** Builds a NodeId from parsed parts, looking a namespace URI up in the server's table. */
export function createNodeId({ namespace, type, identifier }, namespaceUris) {
  const index = typeof namespace === 'number' ? namespace : namespaceUris.indexOf(namespace);
  if (index === -1) throw new ItemError('NOT_FOUND', `The server has no namespace ${namespace}.`);
  const { nodeIdType, decode } = IDENTIFIER_TYPES[type];
  return new NodeId(nodeIdType, decode(identifier), index);
}
