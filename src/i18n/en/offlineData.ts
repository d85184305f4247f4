export const offlineData = {
  datasets: {
    workorders: { title: 'My work orders', description: 'With tasks and safety plans' },
    routes: { title: 'Routes', description: 'Stops, meters and questions' },
    storerooms: { title: 'Storerooms', description: 'Items, bins and balances' },
    assets: { title: 'Assets and locations', description: 'The whole site, for audits' },
    purchasing: { title: 'Purchasing', description: 'Requisitions and orders' },
    assignments: { title: 'Assignments', description: 'The crew and open work' },
    reference: { title: 'Reference lists', description: 'Pick lists and your Start Center' },
  },
  status: {
    notPrepared: {
      title: 'Not prepared',
      detail: 'Download your work to keep going without a signal.',
    },
    paused: {
      title: 'Download paused',
      detail: 'What has arrived is kept. Resume to get the rest.',
    },
    downloading: { title: 'Downloading', detail: 'Checking what is new' },
    ready: { title: 'Ready for offline work', detail: 'Updated {{timeAgo}} · {{size}}' },
    stale: {
      title: 'Out of date',
      detail: 'Updated {{timeAgo}}. Refresh it before you work offline again.',
    },
  },
  failure: {
    connection: 'The server stopped answering.',
    storage: 'The download could not be saved. Free up some storage, then try again.',
  },
  needsConnection: 'Connect to the server to download or change your choice.',
  listTitle: 'Keep on this device',
  recordCount_one: '1 record',
  recordCount_other: '{{count, number}} records',
  notDownloaded: 'Not downloaded',
  always: 'Always',
  download: 'Download offline data',
  resume: 'Resume download',
  refresh: 'Refresh now',
  cancel: 'Cancel download',
  open: 'Open offline data',
  remove: {
    action: 'Remove downloaded data',
    hint: 'Unsent changes and photos stay',
    title: 'Remove downloaded data?',
    message:
      'You will need a connection to see your work until you download again. Unsent changes and photos stay on this device.',
    confirm: 'Remove',
    done: 'Downloaded data removed',
  },
} as const;
