export { common } from './common';
export { files } from './files';
export { proposals } from './proposals';
