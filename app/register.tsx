export { RegisterScreen as default } from '@/components/auth/register-screen';
