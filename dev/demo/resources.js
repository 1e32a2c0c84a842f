// The resources of each demo POI.
export function listDemoResources() {
  return [{ kind: 'email', label: 'Maintenance team', value: 'maintenance@example.com' }];
}
