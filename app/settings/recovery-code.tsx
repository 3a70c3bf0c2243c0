export { RecoveryCodeScreen as default } from '@/screens/recovery/RecoveryCodeScreen';
