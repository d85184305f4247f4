export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  synced: 'Synced {{timeAgo}}',
  syncAndRefresh: 'Sync and refresh',
  downloadedFigures: 'Figures from the last download, {{timeAgo}}',
  modules: 'Modules',
  seeAll: 'See all {{count, number}}',
  emptyResultSet: 'Nothing here right now',
  kpi: {
    noValue: 'No data',
    targetMet: 'Target {{target}}',
    targetMissed: 'Off target {{target}}',
    trend: 'Trend, oldest first: {{values}}',
  },
  noModules: {
    title: 'No modules yet',
    advice: 'Ask your administrator to add you to a security group.',
  },
  invitation: {
    title: 'Be ready for no signal',
    message: 'Download your work to keep going when the connection drops.',
    staleMessage: 'Your downloaded data is out of date. Download it again.',
    download: 'Download',
    downloading: 'Downloading offline data',
    progress: '{{storedCount, number}} of {{totalCount, number}} records',
    starting: 'Starting',
    failed: 'The download stopped. Download again to continue it.',
    ready: 'Offline data is ready',
  },
} as const;
