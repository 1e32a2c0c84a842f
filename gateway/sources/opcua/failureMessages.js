// Tells a plant engineer what an OPC UA failure means and what to do about it. The library
// reports causes only in the text of its errors.

const MESSAGES_BY_PATTERN = [
  [
    /server Certificate verification failed.*BadCertificateUntrusted/,
    "The gateway does not trust the OPC UA server's certificate. To trust it, move it from " +
      "pki/rejected to pki/trusted/certs in the gateway's dataDir.",
  ],
  [
    /server Certificate verification failed/,
    "The OPC UA server's certificate is not valid. Check its dates. If a CA issued it, put the " +
      "CA's certificate and revocation list under pki/trusted in the gateway's dataDir.",
  ],
  [
    /BadSecurityChecksFailed|BadCertificate/,
    "The OPC UA server refused the gateway's certificate. On the server, trust " +
      "pki/own/certs/gateway.pem from the gateway's dataDir.",
  ],
  [
    /BadUserAccessDenied|BadIdentityToken|user token policy/i,
    'The OPC UA server refused the login. Check "user" in the gateway\'s configuration.',
  ],
  [
    /Cannot find an Endpoint matching|End ?point must exist|BadSecurity(Policy|Mode)/i,
    'The OPC UA server does not offer the "security" and "securityPolicy" in the gateway\'s ' +
      'configuration.',
  ],
];

const DEFAULT_MESSAGE = 'The gateway cannot reach the OPC UA server.';

export function describeFailure(error) {
  const match = MESSAGES_BY_PATTERN.find(([pattern]) => pattern.test(error.message));
  const message = match?.[1] ?? DEFAULT_MESSAGE;
  const errorCode = /\b(Bad[A-Z]\w+|E[A-Z_]{5,})\b/.exec(error.message)?.[0];
  return errorCode ? `${message} (${errorCode})` : message;
}
