export { common } from './common';
export { files } from './files';
