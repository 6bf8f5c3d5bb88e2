import {route} from './route';

export const getBackup = route({
  method: 'GET',
  path: '/operator/backup',
  summary: 'The embedded database and the media folder, as a gzipped tar file',
  access: 'operator',
});
