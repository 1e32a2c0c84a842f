export default {
  scan: {
    notConfigured: 'Not configured',
    createPoi: 'Create POI with this code',
    otherWorkspace: 'This code belongs to another workspace',
  },
};
