// The resources of each demo POI: one or more of every kind. The contacts are reserved for fiction.
const PROCEDURE_PATH = 'demo/isolation-procedure.pdf';
const INTRANET_ORIGIN = 'https://intranet.riverside.example';

export function listDemoResources({ codeValue }) {
  const buildPageUrl = (pageName) => `${INTRANET_ORIGIN}/${pageName}/${codeValue}`;
  return [
    {
      kind: 'document',
      label: 'Isolation and restart procedure',
      value: 'MP-014 Isolation and restart.pdf',
      localPath: PROCEDURE_PATH,
    },
    { kind: 'workOrder', label: 'Request a work order', value: buildPageUrl('work-order') },
    { kind: 'intranet', label: 'Trouble reports', value: buildPageUrl('trouble-reports') },
    { kind: 'intranet', label: 'Production schedule', value: buildPageUrl('schedule') },
    {
      kind: 'url',
      label: 'Lockout and tagout guidance',
      value: 'https://www.osha.gov/control-hazardous-energy',
    },
    { kind: 'email', label: 'Maintenance team', value: 'maintenance@example.com' },
    { kind: 'phone', label: 'Shift supervisor', value: '+1 202 555 0143' },
  ];
}
