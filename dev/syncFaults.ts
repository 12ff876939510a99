/** The dev panel selects a fault of the preview's WebDAV server by sending its name here. */
export const SYNC_FAULT_PATH = '/fault';

export const SYNC_FAULTS = ['none', '401', '412', '413', '507', 'timeout'];
