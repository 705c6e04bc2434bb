export { ContractListScreen as default } from '@/components/contracts/contract-list-screen';
