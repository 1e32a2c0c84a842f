// Converts an OPC UA DataValue to a reading of the protocol.
import { DataType, VariantArrayType } from 'node-opcua-client';
import { createFailedReading, ItemError, toFailedReading } from '../../errors.js';
import { encodeBytes, encodeDouble, encodeFloat, encodeInteger, encodeText } from '../values.js';

const MAX_ARRAY_ELEMENT_COUNT = 20;

// Indexed by the top two bits of a status code, so GoodLocalOverride and its like are good.
const QUALITY_BY_SEVERITY = ['good', 'uncertain', 'bad', 'bad'];

const NOT_FOUND_STATUSES = ['BadNodeIdUnknown', 'BadNodeIdInvalid', 'BadAttributeIdInvalid'];

// The library gives a 64-bit integer as two unsigned 32-bit words, whatever its sign.
function joinWords([high, low]) {
  return (BigInt(high) << 32n) | BigInt(low);
}

function encodeScalar(dataType, value) {
  switch (dataType) {
    case DataType.Boolean:
    case DataType.SByte:
    case DataType.Byte:
    case DataType.Int16:
    case DataType.UInt16:
    case DataType.Int32:
    case DataType.UInt32:
      return value;
    case DataType.Int64:
      return encodeInteger(BigInt.asIntN(64, joinWords(value)));
    case DataType.UInt64:
      return encodeInteger(joinWords(value));
    case DataType.Float:
      return encodeFloat(value);
    case DataType.Double:
      return encodeDouble(value);
    case DataType.DateTime:
      return value.toISOString();
    case DataType.String:
    case DataType.XmlElement:
    case DataType.Guid:
    case DataType.NodeId:
    case DataType.ExpandedNodeId:
      return encodeText(String(value ?? ''));
    case DataType.LocalizedText:
      return encodeText(value.text ?? '');
    case DataType.QualifiedName:
    case DataType.StatusCode:
      return encodeText(value.name ?? '');
    case DataType.ByteString:
      return value ? encodeBytes(value) : '';
    case DataType.Null:
      throw new ItemError('BAD_VALUE', 'The server has no value for this node.');
    default:
      throw new ItemError('BAD_VALUE', 'The value is a structure. Address one of its members.');
  }
}

function encodeVariant({ dataType, arrayType, value }) {
  if (arrayType === VariantArrayType.Scalar) return encodeScalar(dataType, value);
  const elements = value ?? [];
  const texts = Array.from(elements.slice(0, MAX_ARRAY_ELEMENT_COUNT), (element) =>
    encodeScalar(dataType, element),
  );
  if (elements.length > texts.length) texts.push(`… ${elements.length - texts.length} more`);
  return encodeText(`[${texts.join(', ')}]`);
}

export function toReading({ statusCode, value, sourceTimestamp, serverTimestamp }) {
  const quality = QUALITY_BY_SEVERITY[statusCode.value >>> 30];
  if (quality === 'bad') {
    return NOT_FOUND_STATUSES.includes(statusCode.name)
      ? createFailedReading('NOT_FOUND', `The server has no such variable (${statusCode.name}).`)
      : createFailedReading('BAD_VALUE', `The server reports ${statusCode.name}.`);
  }
  try {
    const sourceTime = (sourceTimestamp ?? serverTimestamp ?? new Date()).toISOString();
    return { value: encodeVariant(value), quality, sourceTime };
  } catch (error) {
    return toFailedReading(error);
  }
}
