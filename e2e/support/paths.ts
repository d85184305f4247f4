import path from 'node:path';

export const ROOT_DIRECTORY: string = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY: string = path.join(ROOT_DIRECTORY, 'server');
