export { JobFeedScreen as default } from '@/components/jobs/job-feed-screen';
