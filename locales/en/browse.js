export default {
  setup: {
    tagline: 'Scan a machine. See its live values and documents. Record a problem and send it.',
    create: 'Create workspace',
    createHint: 'Start empty and add your own plant.',
    demo: 'Try demo',
    demoHint: 'Explore a simulated plant. No connection needed.',
    import: 'Import workspace',
    workspaceName: 'Workspace name',
    workspaceNamePlaceholder: 'For example, Line A',
  },
  browse: {
    search: 'Search name, area or code',
    add: 'Add POI',
    import: 'Import configuration',
    empty: 'No points of interest yet — add one or import a configuration',
    emptyForFloor: 'Ask a configurator to set up this workspace.',
    noMatch: 'Nothing matches “%{query}”',
    noMatchHint: 'Check the spelling, or try part of the name.',
    demoBadge: 'Demo',
    star: 'Star %{name}',
    unstar: 'Unstar %{name}',
  },
};
