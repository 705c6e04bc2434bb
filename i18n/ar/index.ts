export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { files } from './files';
export { notifications } from './notifications';
export { onboarding } from './onboarding';
export { payments } from './payments';
export { proposals } from './proposals';
