// Converts the first column of the first row of an ODBC result to a reading of the protocol.
import { ItemError } from '../../errors.js';
import { encodeBytes, encodeDouble, encodeFloat, encodeInteger, encodeText } from '../values.js';

const DECIMAL_TYPES = ['SQL_NUMERIC', 'SQL_DECIMAL'];

function encodeCell(value, dataTypeName) {
  if (value === null) throw new ItemError('BAD_VALUE', 'The query returned NULL.');
  if (dataTypeName === 'SQL_BIT') return Number(value) !== 0;
  if (dataTypeName === 'SQL_REAL') return encodeFloat(value);
  // The library has already rounded a decimal to a double.
  if (DECIMAL_TYPES.includes(dataTypeName) && Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    throw new ItemError('BAD_VALUE', 'The decimal is too large to be exact. Cast it to text.');
  }
  if (typeof value === 'number') return encodeDouble(value);
  if (typeof value === 'bigint') return encodeInteger(value);
  if (value instanceof ArrayBuffer) return encodeBytes(Buffer.from(value));
  // Includes timestamps, which stay as the database wrote them because ODBC drops their zone.
  return encodeText(value);
}

export function toReading(rows) {
  if (rows.length === 0) throw new ItemError('BAD_VALUE', 'The query returned no row.');
  const value = encodeCell(rows[0][0], rows.columns[0].dataTypeName);
  return { value, quality: 'good', sourceTime: new Date().toISOString() };
}
