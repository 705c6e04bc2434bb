export { RoleScreen as default } from '@/components/onboarding/role-screen';
