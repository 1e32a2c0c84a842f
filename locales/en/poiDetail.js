export default {
  poiDetail: {
    dataTab: 'Data',
    infoTab: 'Info',
    record: 'Record',
    snapshot: 'Snapshot',
    notFoundTitle: 'This POI is not in the open workspace',
    notFound: 'It may have been deleted, or belong to another workspace.',
  },
};
