export { QueuesScreen as default } from '@/components/agent/queues-screen';
