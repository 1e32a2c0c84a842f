export default {
  recordings: { title: 'Recordings' },
};
