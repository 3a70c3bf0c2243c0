export { RecoverScreen as default } from '@/screens/recovery/RecoverScreen';
