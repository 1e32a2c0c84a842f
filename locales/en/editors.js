export default {
  info: { empty: 'No documents or contacts yet' },
  validation: {
    required: 'This is required',
    notText: 'This must be text',
    tooLong: 'Use at most %{max} characters',
    badEncoding: 'Some characters could not be read; save the file as UTF-8',
    notNumber: 'Enter a number, such as 12.5',
    ambiguousNumber: '“%{text}” could be %{grouped} or %{decimal}; enter one of those',
    integerRange: 'Enter a whole number from %{min} to %{max}',
    notOneOf: 'Use one of: %{options}',
    lowNotBelowHigh: 'The low limit must be below the high limit',
    chartPointCount: 'Choose 1 to %{max} data points',
    badBaseUrl: 'Enter an address that starts with http:// or https://',
    badLink: 'Enter a link that starts with http:// or https://',
    badEmail: 'Enter an e-mail address, such as name@example.com',
    badPhone: 'Enter a phone number, such as +1 202 555 0143',
  },
};
