export { MyJobsScreen as default } from '@/components/jobs/my-jobs-screen';
