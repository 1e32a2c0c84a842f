// Ionicons names for the enumerations of the data model.
export const POI_TYPE_ICONS = {
  equipment: 'hardware-chip-outline',
  machine: 'cog-outline',
  workCell: 'grid-outline',
  process: 'git-network-outline',
};

export const RESOURCE_KIND_ICONS = {
  document: 'document-text-outline',
  url: 'globe-outline',
  email: 'mail-outline',
  phone: 'call-outline',
  workOrder: 'construct-outline',
  intranet: 'business-outline',
};

export const CHART_KIND_ICONS = {
  trend: 'analytics-outline',
  bar: 'bar-chart-outline',
  pie: 'pie-chart-outline',
};
