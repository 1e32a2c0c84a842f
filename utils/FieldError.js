/** A rule of the store that the form field `fieldName` breaks. The message is fit to show. */
export class FieldError extends Error {
  constructor(fieldName, message) {
    super(message);
    this.name = 'FieldError';
    this.fieldName = fieldName;
  }
}
