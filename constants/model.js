// Enumerations and ranges of the data model.
export const POI_TYPES = ['equipment', 'machine', 'workCell', 'process'];
export const PROTOCOLS = ['opcua', 'opcda', 'odbc'];
export const CHART_KINDS = ['trend', 'bar', 'pie'];
export const RESOURCE_KINDS = ['document', 'url', 'email', 'phone', 'workOrder', 'intranet'];
export const QUALITIES = ['good', 'uncertain', 'bad'];

export const MAX_NAME_LENGTH = 80;
export const MAX_UNIT_LENGTH = 24;
export const MAX_CODE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_DECIMALS = 6;
export const MAX_POLL_SECONDS = 300;
export const MAX_CHART_POINTS = 8;
export const MAX_WINDOW_MINUTES = 240;

export const DEFAULT_DECIMALS = 1;
export const DEFAULT_POLL_SECONDS = 2;
export const DEFAULT_WINDOW_MINUTES = 5;
