export default {
  settings: { title: 'Settings', demoMode: 'Demo mode' },
};
